import { longRead } from '../../src/http/longRead.js';

/** Blocks its thread, as a slow statement does, until the gate is opened. */
export const readUntilOpen = longRead(import.meta, (context, callerId, gate) => {
  Atomics.wait(gate, 0, 0, 30_000);
});

export const tryToWrite = longRead(import.meta, ({ db }) => db.deleteFrom('attempts').execute());

export const newGate = () => new Int32Array(new SharedArrayBuffer(4));

export function open(gate) {
  Atomics.store(gate, 0, 1);
  Atomics.notify(gate, 0);
}
