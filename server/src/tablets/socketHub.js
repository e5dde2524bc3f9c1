const HEARTBEAT_MS = 30_000;

export const CLOSE = { unauthorized: 4401, timedOut: 4408, tryAgain: 1013 };

export const send = (socket, message) => socket.send(JSON.stringify(message));

/** The authenticated sockets of this process, and the delivery of events to them. */
export function createSocketHub() {
  const socketsByTablet = new Map();
  const unanswered = new WeakSet();
  const allSockets = () => [...socketsByTablet.values()].flatMap((sockets) => [...sockets]);

  // A tablet that loses power says no goodbye, and proxies drop connections that stay silent.
  const heartbeat = setInterval(() => {
    for (const socket of allSockets()) {
      if (unanswered.has(socket)) socket.terminate();
      else socket.ping();
      unanswered.add(socket);
    }
  }, HEARTBEAT_MS).unref();

  return {
    add(tabletId, socket) {
      const sockets = socketsByTablet.get(tabletId) ?? new Set();
      socketsByTablet.set(tabletId, sockets.add(socket));
      socket.on('pong', () => unanswered.delete(socket));
      socket.once('close', () => {
        sockets.delete(socket);
        if (sockets.size === 0) socketsByTablet.delete(tabletId);
      });
    },

    onEvent({ tabletId, message, isRevoked }) {
      for (const socket of socketsByTablet.get(tabletId) ?? []) {
        if (isRevoked) socket.close(CLOSE.unauthorized, 'tablet_revoked');
        else send(socket, message);
      }
    },

    // A revocation may be among the missed events, so every tablet shows its token again.
    onGap() {
      for (const socket of allSockets()) socket.close(CLOSE.tryAgain);
    },

    stop: () => clearInterval(heartbeat),
  };
}
