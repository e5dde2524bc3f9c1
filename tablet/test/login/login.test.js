import { createLocale } from '../../services/locale/createLocale.js';
import { createLogin } from '../../services/login/createLogin.js';
import { createStation } from '../../services/station/createStation.js';
import { createVisit } from '../../services/visit/createVisit.js';
import { recordsOn, releasedDisk } from '../storage/support.js';
import { ANA, refusal, scriptServer } from './scriptedServer.js';

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const TYPED = { id: 'ana', password: 'lift-heavy' };
const TWO_LANGUAGES = { en: { format: {} }, pt: { format: {} } };

let server, login, visit, station, locale;
const visitorName = () => visit.getState().visitor?.user?.name;
const shownCode = () => login.getState().qrText?.match(/challenge=(\w+)/)[1];
const callsTo = (start) => server.calls.filter((route) => route.startsWith(start)).length;

beforeEach(async () => {
  jest.useFakeTimers();
  server = scriptServer();
  const records = recordsOn(releasedDisk());
  station = { ...createStation({ records, secrets: recordsOn(new Map()) }), refresh: jest.fn() };
  await station.load();
  visit = createVisit({ station });
  const sessions = { getState: () => ({ entries: [] }), upload() {} };
  locale = createLocale({ translations: TWO_LANGUAGES, deviceLanguages: () => [], station, visit });
  login = createLogin({ records, station, visit, sessions, locale });
  login.open();
  await pass(10);
});

afterEach(() => jest.clearAllTimers());

describe('the QR code', () => {
  test('changes every 60 s, whatever the date does', async () => {
    jest.setSystemTime(new Date('2001-01-01'));
    await pass(59_900);
    expect(shownCode()).toBe('code1');
    jest.setSystemTime(new Date('2061-01-01'));
    await pass(100);
    expect(shownCode()).toBe('code2');
  });

  test('still logs in someone who scanned it two codes ago, and withdraws the rest', async () => {
    await pass(121_000);
    server.confirm('code1');
    await pass(0);
    expect(visitorName()).toBe('Ana');
    expect(server.calls.slice(-3).sort()).toEqual([
      'DELETE /challenges/code2',
      'DELETE /challenges/code3',
      'PUT /challenges/code1/opened',
    ]);
  });

  test('opens no visit from an answer that went stale on its way', async () => {
    const data = { status: 'confirmed', expiresInMs: 3_000, ...ANA };
    server.answers['GET /challenges/code1'] = new Promise((resolve) =>
      setTimeout(resolve, 4_000, { status: 200, data }),
    );
    server.sockets[0].tell({ type: 'challenge.confirmed', challengeId: 'code1' });
    await pass(4_010);
    expect([visit.getState().visitor, shownCode()]).toEqual([null, 'code2']);
    expect(callsTo('DELETE /challenges/code1')).toBe(1);
  });

  test('is not polled while the socket answers', async () => {
    const before = callsTo('GET');
    await pass(50_000);
    expect(callsTo('GET')).toBe(before);
    expect(server.sockets).toHaveLength(1);
  });

  test('is polled every 2 s once the socket goes silent', async () => {
    server.isSilent = true;
    await pass(8_000);
    const before = callsTo('GET');
    await pass(10_000);
    expect(callsTo('GET') - before).toBe(5);
    expect(server.sockets.length).toBeGreaterThan(1);

    server.confirm('code1');
    await pass(2_000);
    expect(visitorName()).toBe('Ana');
  });

  test('logs in someone whose confirmation came during a short outage', async () => {
    server.isSilent = true;
    server.answers['GET /challenges/code1'] = refusal(503, 'down');
    await pass(10_000);
    expect(login.getState().outage.code).toBe('offline');
    server.confirm('code1');
    await pass(5_000);
    expect(visitorName()).toBe('Ana');
  });

  test('is not asked for again before a 429’s wait is over', async () => {
    server.answers['POST /challenges'] = refusal(429, 'rate_limited', { 'retry-after': '40' });
    await pass(60_000);
    expect(login.getState().outage).toMatchObject({ code: 'rate_limited', retryAfterS: 40 });
    delete server.answers['POST /challenges'];
    await pass(39_000);
    expect(callsTo('POST /challenges')).toBe(2);
    await pass(1_000);
    expect(login.getState()).toMatchObject({ outage: null, qrText: expect.any(String) });
  });

  test('is given up once the tablet is revoked', async () => {
    server.answers['POST /challenges'] = refusal(401, 'tablet_revoked');
    await pass(60_000);
    expect(login.getState().outage.code).toBe('tablet_revoked');
    const before = server.calls.length;
    await pass(600_000);
    expect(server.calls).toHaveLength(before);
  });
});

describe('someone who is not registered here', () => {
  beforeEach(async () => {
    server.answers['GET /challenges/code1'] = refusal(403, 'not_registered');
    server.sockets[0].tell({ type: 'challenge.refused', challengeId: 'code1' });
    await pass(0);
  });

  test('is told so for 20 s, beside a new code', async () => {
    await pass(19_000);
    expect([login.getState().refusal.code, shownCode()]).toEqual(['not_registered', 'code2']);
    await pass(1_000);
    expect(login.getState().refusal).toBeNull();
  });

  test('gets in with the same code after joining on their phone', async () => {
    await pass(70_000);
    expect(login.getState().refusal).toBeNull();
    server.confirm('code1');
    await pass(0);
    expect(visitorName()).toBe('Ana');
  });

  test('leaves no message for the next person', () => {
    login.beginAnonymously();
    visit.end();
    login.open();
    expect(login.getState().refusal).toBeNull();
  });
});

test('once a visit begins, nothing of the login is left running', async () => {
  login.beginAnonymously();
  await pass(0);
  expect(server.calls.at(-1)).toBe('DELETE /challenges/code1');
  const before = server.calls.length;
  await pass(120_000);
  expect(server.calls).toHaveLength(before);
  expect(server.sockets.map(({ readyState }) => readyState)).toEqual([3]);
  expect(jest.getTimerCount()).toBe(0);
});

test('a language chosen on Login lasts for the visit that follows, and for no other', () => {
  const language = () => locale.getState().language;
  locale.choose('pt');
  login.close();
  expect(language()).toBe('en');

  login.open();
  locale.choose('pt');
  login.beginAnonymously();
  login.close();
  expect(language()).toBe('pt');
  visit.end();
  expect(language()).toBe('en');
});

test('news of a changed machine fetches it', () => {
  station.refresh.mockClear();
  server.sockets[0].tell({ type: 'machine.changed' });
  expect(station.refresh).toHaveBeenCalledTimes(1);
});

describe('an answer that comes after someone else has had the machine', () => {
  async function arriveLate(route, ask, data) {
    let answer;
    server.answers[route] = new Promise((resolve) => (answer = resolve));
    ask();
    await pass(0);
    login.beginAnonymously();
    visit.end();
    login.open();
    answer({ status: 200, data });
    await pass(10);
  }

  test('to a scan logs nobody in', async () => {
    const scan = () =>
      server.sockets[0].tell({ type: 'challenge.confirmed', challengeId: 'code1' });
    await arriveLate('GET /challenges/code1', scan, { status: 'confirmed', ...ANA });
    expect(visit.getState().visitor).toBeNull();
  });

  test('to a password logs nobody in', async () => {
    await arriveLate('POST /auth/login', () => login.submitPassword(TYPED), ANA);
    expect(visit.getState().visitor).toBeNull();
  });
});

describe('the password form', () => {
  test.each([
    [403, 'not_registered'],
    [429, 'rate_limited'],
    [500, 'internal'],
  ])('does not count a %i as a failure', async (status, code) => {
    server.answers['POST /auth/login'] = refusal(status, code);
    await login.submitPassword(TYPED);
    expect(login.lockout.getState().triesLeft).toBe(5);
    expect(login.getState().outage?.code).toBe(status === 500 ? 'offline' : undefined);
  });

  test('counts down the wait that the server asks for', async () => {
    server.answers['POST /auth/login'] = refusal(429, 'rate_limited', { 'retry-after': '8' });
    await login.submitPassword(TYPED);
    await pass(5_000);
    expect(login.getState().refusal.retryAfterS).toBe(3);
    await pass(3_000);
    expect(login.getState().refusal).toBeNull();
  });

  test('forgets earlier failures at a right password', async () => {
    server.answers['POST /auth/login'] = refusal(401, 'invalid_credentials');
    await login.submitPassword(TYPED);
    expect(login.lockout.getState().triesLeft).toBe(4);
    server.answers['POST /auth/login'] = { status: 200, data: ANA };
    await login.submitPassword(TYPED);
    expect(login.lockout.getState().triesLeft).toBe(5);
  });

  test('sends nothing for 60 s after five wrong tries', async () => {
    server.answers['POST /auth/login'] = refusal(401, 'invalid_credentials');
    for (let tries = 0; tries < 5; tries++) await login.submitPassword(TYPED);
    server.answers['POST /auth/login'] = { status: 200, data: ANA };
    await pass(59_000);
    await login.submitPassword(TYPED);
    expect(callsTo('POST /auth/login')).toBe(5);
    await pass(1_000);
    await login.submitPassword(TYPED);
    expect(visitorName()).toBe('Ana');
  });
});
