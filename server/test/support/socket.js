import assert from 'node:assert/strict';
import { on, once } from 'node:events';
import WebSocket from 'ws';

/** A socket to /ws. `next()` gives its messages in turn, and `closed` its close code. */
export async function openSocket(origin) {
  const socket = new WebSocket(`${origin.replace('http', 'ws')}/ws`);
  const messages = on(socket, 'message', { close: ['close'] });
  const closed = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');

  return {
    closed,
    send: (message) => socket.send(typeof message === 'string' ? message : JSON.stringify(message)),
    async next() {
      const { done, value } = await messages.next();
      assert.ok(!done, 'The socket closed.');
      return JSON.parse(value[0]);
    },
    close: () => socket.close(),
  };
}

export async function connectTablet(origin, { token }) {
  const socket = await openSocket(origin);
  socket.send({ type: 'auth', token });
  assert.deepEqual(await socket.next(), { type: 'ready' });
  return socket;
}
