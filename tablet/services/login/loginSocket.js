import ReconnectingWebSocket from 'reconnecting-websocket';

const HEARTBEAT_MS = 4_000;
const REVOKED_CLOSE_CODE = 4401;
const BACKOFF = {
  minReconnectionDelay: 1_000,
  reconnectionDelayGrowFactor: 2,
  maxReconnectionDelay: 30_000,
};

function parse(data) {
  try {
    return JSON.parse(data) ?? {};
  } catch {
    return {};
  }
}

/**
 * The server's word that a code was scanned. It carries no login, only the cue to ask for one, so
 * whatever it misses is made up by polling while `isReady()` is false.
 */
export function openLoginSocket({ serverUrl, tabletToken }, listeners) {
  const { onReady, onScanned, onMachineChanged, onRevoked } = listeners;
  const url = `${serverUrl.replace(/^http/, 'ws')}/ws`;
  const socket = new ReconnectingWebSocket(url, [], { ...BACKOFF, maxEnqueuedMessages: 0 });
  let isReady = false;
  let awaitsAnswer = false;

  function ask(message) {
    awaitsAnswer = true;
    socket.send(JSON.stringify(message));
  }

  socket.onopen = () => ask({ type: 'auth', token: tabletToken });

  socket.onmessage = ({ data }) => {
    const { type, challengeId } = parse(data);
    awaitsAnswer = false;
    if (type === 'ready') {
      isReady = true;
      onReady();
    } else if (type === 'challenge.confirmed' || type === 'challenge.refused') {
      onScanned(challengeId);
    } else if (type === 'machine.changed') onMachineChanged();
  };

  socket.onclose = ({ code }) => {
    isReady = false;
    if (code === REVOKED_CLOSE_CODE) onRevoked();
  };

  // React Native's WebSocket has no read timeout: a dead link would look open for ever.
  const heartbeat = setInterval(() => {
    if (socket.readyState !== socket.OPEN) return;
    if (awaitsAnswer) socket.reconnect();
    else ask({ type: 'ping' });
  }, HEARTBEAT_MS);

  function close() {
    clearInterval(heartbeat);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  return { isReady: () => isReady, close };
}
