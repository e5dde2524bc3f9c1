import { AxiosError } from 'axios';
import { http, request, serverVersions } from '../../services/api/http.js';
import { uploadSession } from '../../services/api/sessionsApi.js';

const connection = { serverUrl: 'https://gym.test', tabletToken: 'tablet-secret', token: 'secret' };

function answerWith(status, data, headers = {}) {
  http.defaults.adapter = async (config) => {
    const response = status && { status, data, headers, config };
    if (status && status < 300) return response;
    throw new AxiosError('Failed', undefined, config, {}, response);
  };
}

const OURS = { 'gym-station-version': '1.2.0' };

beforeEach(() => serverVersions.setState({ [connection.serverUrl]: null }));
afterEach(() => jest.useRealTimers());

const failure = () =>
  request(connection, 'POST', '/auth/login', { password: 'a-secret' }).catch((e) => e);

test.each([
  ['no answer', undefined, undefined],
  ['a 408', 408, { error: 'Request Timeout' }],
  ['a 503', 503, { error: 'unavailable', message: 'Down' }],
  ['a portal’s page', 200, '<html>Accept the terms</html>'],
  ['a portal’s 401', 401, '<html>Sign in to the Wi-Fi</html>'],
  ['a gateway’s 403', 403, { error: 'Forbidden', message: 'Blocked by policy' }],
  ['a gateway’s 401', 401, { error: 'invalid_token', error_description: 'Sign in' }],
])('%s counts as offline', async (_, status, data) => {
  answerWith(status, data);
  expect(await failure()).toMatchObject({ isOffline: true });
});

test.each([
  ['Trust anchor for certification path not found.', 'untrusted_certificate'],
  ['The certificate for this server is invalid.', 'untrusted_certificate'],
  ['Failed to connect to gym.test/192.0.2.1:443', 'unreachable'],
])('the system’s "%s" counts as offline, with the code %s', async (reason, code) => {
  http.defaults.adapter = async (config) => {
    throw new AxiosError('Network Error', 'ERR_NETWORK', config, { responseText: reason });
  };
  expect(await failure()).toMatchObject({ isOffline: true, code });
});

test('a refusal carries the server’s code and words, and no credential', async () => {
  answerWith(403, { error: 'not_registered', message: 'Not here' });
  const error = await failure();
  expect(error).toMatchObject({ isOffline: false, code: 'not_registered', message: 'Not here' });
  expect(JSON.stringify({ ...error, cause: error.cause })).not.toContain('secret');
});

test('a call carries its own credentials, and none from the call before', async () => {
  const sent = [];
  http.defaults.adapter = async ({ baseURL, headers }) => {
    sent.push([baseURL, headers.get('Authorization'), headers.get('X-Tablet-Token')]);
    return { status: 204 };
  };
  await request(connection, 'GET', '/me');
  await request({ serverUrl: 'https://other.test' }, 'GET', '/me');
  expect(sent).toEqual([
    ['https://gym.test', 'Bearer secret', 'tablet-secret'],
    ['https://other.test', undefined, undefined],
  ]);
});

test('a 429 is not offline, and says how long to wait', async () => {
  answerWith(429, { error: 'rate_limited' }, { 'retry-after': '17' });
  expect(await failure()).toMatchObject({ isOffline: false, retryAfterS: 17 });
});

test('an upload succeeds only when its own id comes back', async () => {
  answerWith(200, { id: 'another' });
  await expect(uploadSession(connection, { id: 'mine' })).rejects.toMatchObject({
    isOffline: true,
  });
  answerWith(201, { id: 'mine' });
  await expect(uploadSession(connection, { id: 'mine' })).resolves.toBeUndefined();
});

test('any code is a refusal when the answer has our server’s version', async () => {
  answerWith(422, { error: 'from_the_future', message: 'No', field: 'sets' }, OURS);
  expect(await failure()).toMatchObject({
    isOffline: false,
    field: 'sets',
    serverVersion: '1.2.0',
  });
});

test('once a server has given its version, an answer without one is not its own', async () => {
  answerWith(200, {}, OURS);
  await request(connection, 'GET', '/health');
  answerWith(401, { error: 'invalid_token', message: 'The gateway wants a token' });
  expect(await failure()).toMatchObject({ isOffline: true, code: 'not_the_api' });
});

test('no server calls an upload "forbidden", so a gateway did', async () => {
  answerWith(403, { error: 'forbidden', message: 'Blocked by policy' });
  await expect(uploadSession(connection, { id: 'mine' })).rejects.toMatchObject({
    isOffline: true,
  });
});

test('a call that the network never ends is aborted after 10 s', async () => {
  jest.useFakeTimers();
  http.defaults.adapter = ({ signal }) =>
    new Promise((_, reject) => signal.addEventListener('abort', reject));
  const onFailure = jest.fn();
  failure().then(onFailure);
  await jest.advanceTimersByTimeAsync(9_999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ code: 'unreachable' }));
});
