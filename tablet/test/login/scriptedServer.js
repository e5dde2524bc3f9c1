import { AxiosError } from 'axios';
import { http } from '../../services/api/http.js';

export const ANA = { token: 'ana-token', user: { id: 'ana-id', name: 'Ana' }, lastSessions: [] };

export const refusal = (status, error, headers = {}) => ({
  status,
  data: { error, message: error },
  headers,
});

/**
 * The login routes and socket on Jest's clock, for rules that turn on exact moments.
 * Set `answers['POST /auth/login']` to a response, or a promise of one, to script a route.
 */
export function scriptServer() {
  const server = { answers: {}, calls: [], sockets: [], isSilent: false, codeCount: 0 };

  const usual = (route) =>
    route === 'POST /challenges'
      ? { status: 201, data: { id: `code${++server.codeCount}`, nonce: 'n' } }
      : { status: 200, data: { status: 'pending' } };

  http.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    server.calls.push(route);
    const response = { headers: {}, ...(await (server.answers[route] ?? usual(route))) };
    if (response.status < 300) return response;
    throw new AxiosError('Failed', undefined, config, {}, response);
  };

  global.WebSocket = class {
    static CLOSING = 2;
    listeners = {};
    readyState = 0;
    addEventListener = (type, listener) => (this.listeners[type] = listener);
    removeEventListener = (type) => delete this.listeners[type];
    close = () => (this.readyState = 3);
    tell = (message) =>
      server.isSilent || this.listeners.message?.({ data: JSON.stringify(message) });
    send = (text) => this.tell({ type: JSON.parse(text).type === 'auth' ? 'ready' : 'pong' });

    constructor() {
      server.sockets.push(this);
      setTimeout(() => {
        this.readyState = 1;
        this.listeners.open?.();
      });
    }
  };

  server.confirm = (challengeId) => {
    const data = { status: 'confirmed', ...ANA };
    server.answers[`GET /challenges/${challengeId}`] = { status: 200, data };
    server.sockets.at(-1).tell({ type: 'challenge.confirmed', challengeId });
  };
  return server;
}
