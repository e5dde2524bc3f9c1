// React Native's Networking and WebSocket modules, over Node's own TLS.
import { request } from 'node:https';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import WebSocket from 'ws';
import { inert } from './runtime.js';

const UNTRUSTED_CERTIFICATE = {
  android:
    'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
  ios: 'The certificate for this server is invalid.',
};

/** `wifi` is `{ isOn, trustedCertificate }`, and gathers the `urls` and `tokens` that are used. */
export function createNetwork({ os, wifi, emit }) {
  const exchanges = new Set();
  const sockets = new Map();
  let lastRequestId = 0;

  async function answerTo({ method, url, headers, data }) {
    wifi.urls.push(url);
    const tokens = [headers['x-tablet-token'], headers.authorization?.replace('Bearer ', '')];
    tokens.filter(Boolean).forEach((token) => wifi.tokens.add(token));
    if (!wifi.isOn) throw new Error('The network is unreachable.');
    const call = request(url, { method, headers, ca: wifi.trustedCertificate, agent: false });
    const [response] = await once(call.end(data.string), 'response');
    return { response, body: await text(response) };
  }

  function send(id, call) {
    function succeed({ response, body }) {
      emit('didReceiveNetworkResponse', [id, response.statusCode, response.headers, call.url]);
      emit('didReceiveNetworkData', [id, body]);
      emit('didCompleteNetworkResponse', [id, null]);
    }
    function fail({ code, message }) {
      const reason = code?.includes('CERT') ? UNTRUSTED_CERTIFICATE[os] : message;
      emit('didCompleteNetworkResponse', [id, reason]);
    }
    const exchange = answerTo(call)
      .then(succeed, fail)
      .finally(() => exchanges.delete(exchange));
    exchanges.add(exchange);
  }

  const sendRequest = {
    android: (method, url, id, headers, data) =>
      send(id, { method, url, headers: Object.fromEntries(headers), data }),
    ios(call, onId) {
      onId(++lastRequestId);
      send(lastRequestId, call);
    },
  }[os];

  function connect(url, _protocols, _options, id) {
    wifi.urls.push(url);
    const fail = ({ message }) => emit('websocketFailed', { id, message });
    if (!wifi.isOn) return void setTimeout(fail, 0, new Error('The network is unreachable.'));
    const socket = new WebSocket(url, { ca: wifi.trustedCertificate })
      .on('open', () => emit('websocketOpen', { id }))
      .on('message', (data) => emit('websocketMessage', { id, type: 'text', data: String(data) }))
      .on('close', (code) => emit('websocketClosed', { id, code }))
      .on('error', fail);
    sockets.set(id, socket);
  }

  return {
    modules: {
      Networking: inert({ sendRequest }),
      WebSocketModule: inert({
        connect,
        send: (message, id) => sockets.get(id).send(message),
        close: (code, _reason, id) => sockets.get(id)?.close(code),
      }),
    },
    settled: () => Promise.all(exchanges),
    dropSockets: () => sockets.forEach((socket) => socket.terminate()),
  };
}
