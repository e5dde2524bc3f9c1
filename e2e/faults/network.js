import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { VERSION_HEADER } from '@gym-station/core/limits';

const JSON_TYPE = { 'content-type': 'application/json' };
const HTML_TYPE = { 'content-type': 'text/html' };
const UNKNOWN_VALUE = { error: 'invalid_request', message: 'sets is not valid.', field: 'sets' };

const refuse = (status, body, headers) => (reply) =>
  reply.writeHead(status, { ...JSON_TYPE, ...headers }).end(JSON.stringify(body));

// What can become of an upload. `deliver()` hands it to the server and resolves with its answer.
const FAULTS = {
  none: async (reply, deliver, { hidesVersion }) => {
    const answer = await deliver();
    if (!hidesVersion) reply.setHeader(VERSION_HEADER, answer.headers.get(VERSION_HEADER));
    reply.writeHead(answer.status, JSON_TYPE).end(await answer.text());
  },
  unreachable: (reply) => reply.destroy(),
  lostAnswer: (reply, deliver) => deliver().then(() => reply.destroy()),
  serverError: (reply) => reply.writeHead(500, JSON_TYPE).end('{"error":"internal"}'),
  badGateway: (reply, deliver) => deliver().then(() => reply.writeHead(502, HTML_TYPE).end('Bad')),
  portal: (reply) => reply.writeHead(200, HTML_TYPE).end('<h1>Welcome to the Wi-Fi</h1>'),
  jsonPortal: (reply) => reply.writeHead(200, JSON_TYPE).end('{"id":"guest-7"}'),
  portalLogin: (reply) => reply.writeHead(401, HTML_TYPE).end('<h1>Sign in to the Wi-Fi</h1>'),
  gatewayBlock: refuse(403, { error: 'forbidden', message: 'Blocked by policy.' }),
  gatewayLogin: refuse(401, { error: 'invalid_token', message: 'Sign in to the gateway.' }),
  // As in an upgrade, when one of a server's processes is still the old version.
  olderServer: refuse(400, UNKNOWN_VALUE, { [VERSION_HEADER]: '1.0.0' }),
  unversionedServer: refuse(400, UNKNOWN_VALUE),
  // It reaches the server only after the tablet has given up, and so may race its own retry.
  timeout: (reply, deliver) => once(reply, 'close').then(deliver),
  rateLimited: (reply) => reply.writeHead(429, { 'retry-after': '1' }).end(),
};

export const FAULT_NAMES = Object.keys(FAULTS).filter((name) => name !== 'none');

/**
 * A proxy in front of a real server. `network.faultFor(session)` names what happens to each
 * upload; every other call passes. `network.headersSeen` has those of every request. While
 * `network.hidesVersion`, the answers give none, like those of release 1.1.0.
 */
export async function startNetwork(serverUrl) {
  const network = { faultFor: () => 'none', headersSeen: [], hidesVersion: false };

  const proxy = createServer(async (request, reply) => {
    try {
      const { method, url, headers } = request;
      const body = await buffer(request);
      network.headersSeen.push(headers);
      const deliver = () =>
        fetch(serverUrl + url, { method, headers, body: body.length ? body : null });
      const fault = url === '/sessions' ? network.faultFor(JSON.parse(body)) : 'none';
      await FAULTS[fault](reply, deliver, network);
    } catch {
      reply.destroy();
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  network.url = `http://127.0.0.1:${proxy.address().port}`;
  network.close = () => proxy.close().closeAllConnections();
  return network;
}
