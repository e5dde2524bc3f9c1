import pg from 'pg';

export const CHANNEL = 'gym_station';
const RECONNECT_MS = 500;

/**
 * Hears what any server process publishes, until the returned function is called.
 * `onGap` follows each reconnection, since what was published meanwhile is gone.
 */
export async function listenForEvents(settings, { onEvent, onGap }) {
  let client;
  let retryTimer;
  let isStopped = false;

  async function connect() {
    client = new pg.Client(settings);
    client.on('error', () => {}); // 'end' follows.
    client.on('notification', ({ payload }) => onEvent(JSON.parse(payload)));
    client.once('end', reconnectSoon);
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  function reconnectSoon() {
    if (isStopped) return;
    retryTimer = setTimeout(() => connect().then(onGap, () => client.end()), RECONNECT_MS);
  }

  await connect();
  return async () => {
    isStopped = true;
    clearTimeout(retryTimer);
    await client.end();
  };
}
