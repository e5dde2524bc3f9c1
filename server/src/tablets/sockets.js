import websocket from '@fastify/websocket';
import { REQUEST_TIMEOUT_MS, SOCKET_MESSAGE_BYTES } from '@gym-station/core/limits';
import { ApiError } from '../http/errors.js';
import { refusal } from '../http/refusals.js';
import { CLOSE, createSocketHub, send } from './socketHub.js';
import { authenticateTablet } from './tabletTokens.js';

const schema = {
  operationId: 'openTabletSocket',
  tags: ['Tablets'],
  summary: 'The WebSocket on which a tablet hears of its challenges and its machine',
  description:
    'Send `{ "type": "auth", "token" }` first. The server answers `ready`, then sends ' +
    '`challenge.confirmed`, `challenge.refused` and `machine.changed`, and `pong` for each `ping`. ' +
    'It closes with 4401 for a bad or revoked token.',
  response: {
    101: { type: 'null', description: 'Switched to a WebSocket' },
    426: refusal({ upgrade_required: 'It was not opened as a WebSocket' }),
  },
};

function parse(data) {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

function serveSocket(context, hub, socket) {
  const deadline = setTimeout(() => socket.close(CLOSE.timedOut), REQUEST_TIMEOUT_MS);
  socket.once('close', () => clearTimeout(deadline));

  socket.once('message', async (data) => {
    clearTimeout(deadline);
    const first = parse(data);
    if (first?.type !== 'auth' || typeof first.token !== 'string') {
      return socket.close(CLOSE.unauthorized, 'The first message must be auth.');
    }
    try {
      const tablet = await authenticateTablet(context, { tabletToken: first.token });
      if (socket.readyState !== socket.OPEN) return;
      hub.add(tablet.id, socket);
    } catch (error) {
      // A database that is down must not look like a revocation.
      if (error instanceof ApiError) return socket.close(CLOSE.unauthorized, error.code);
      return socket.close(CLOSE.tryAgain);
    }
    socket.on('message', (next) => parse(next)?.type === 'ping' && send(socket, { type: 'pong' }));
    send(socket, { type: 'ready' });
  });
}

export function tabletSockets(app, context) {
  app.register(websocket, {
    // A tablet that has gone silent must not hold up a shutdown.
    options: { maxPayload: SOCKET_MESSAGE_BYTES, closeTimeout: 2_000 },
    errorHandler: () => {}, // ws has already closed the socket, with the right code.
  });

  app.register(async (scope) => {
    const hub = createSocketHub();
    const unsubscribe = await context.engine.subscribe(hub);
    scope.addHook('onClose', async () => {
      hub.stop();
      await unsubscribe();
    });

    // The token comes in the first message, since a URL ends up in logs.
    scope.get('/ws', {
      config: { caller: 'anyone' },
      schema,
      wsHandler: (socket) => serveSocket(context, hub, socket),
      async handler() {
        throw new ApiError(426, 'upgrade_required', 'Open this address as a WebSocket.');
      },
    });
  });
}
