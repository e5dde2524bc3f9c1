import { serverUrlFrom } from '../../services/station/serverAddress.js';

const RELEASE = { allowsPlainHttp: false };
const DEVELOPMENT = { allowsPlainHttp: true };

test.each([
  ['gym.example.com', 'https://gym.example.com'],
  ['  Gym.Example.COM/ ', 'https://gym.example.com'],
  ['HTTPS://gym.example.com:8443//', 'https://gym.example.com:8443'],
  ['gym.example.com:8443', 'https://gym.example.com:8443'],
  ['example.com/stations/api/', 'https://example.com/stations/api'],
  ['https://gym.example.com/docs#/sessions', 'https://gym.example.com'],
  ['https://gym.example.com/tablet/?drawer=off', 'https://gym.example.com'],
  ['gym.example.com/join#code=X', 'https://gym.example.com'],
  ['192.168.1.20:3000', 'https://192.168.1.20:3000'],
])('%j is %s', (typed, url) => {
  expect(serverUrlFrom(typed, RELEASE)).toBe(url);
});

test('a development build takes a bare local address as plain http', () => {
  expect(serverUrlFrom('192.168.1.20:3000', DEVELOPMENT)).toBe('http://192.168.1.20:3000');
  expect(serverUrlFrom('localhost:3000', DEVELOPMENT)).toBe('http://localhost:3000');
  expect(serverUrlFrom('gym.example.com', DEVELOPMENT)).toBe('https://gym.example.com');
});

test('a release build refuses plain http, and says why', () => {
  expect(() => serverUrlFrom('http://gym.example.com', RELEASE)).toThrow('plain_http');
});

test.each(['', 'my gym', 'admin@example.com', 'ftp://gym.example.com', 'https://', 'gym,example'])(
  '%j is no address',
  (typed) => expect(() => serverUrlFrom(typed, RELEASE)).toThrow('not_an_address'),
);
