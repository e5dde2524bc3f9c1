// The sensor's wire format, as described in docs/sensor-protocol.md. It is our assumption, and
// this is the only module to change for a sensor that speaks another.

export const SENSOR_UUIDS = {
  service: '8f5e0001-3c1b-4a76-9d42-6b7e1a0c52d9',
  encoder: '8f5e0002-3c1b-4a76-9d42-6b7e1a0c52d9',
  load: '8f5e0003-3c1b-4a76-9d42-6b7e1a0c52d9',
};

/** A 24-bit load cell converter pins at these values when it is overloaded. */
export const RAW_LOAD = { min: -(2 ** 23), max: 2 ** 23 - 1 };

const FRAME_BYTES = 8;

/** Both notifications share one layout: the sensor's clock, then the counter or the raw load. */
export function encodeFrame({ clockMs, value }) {
  const view = new DataView(new ArrayBuffer(FRAME_BYTES));
  view.setUint32(0, clockMs, true);
  view.setInt32(4, value, true);
  return new Uint8Array(view.buffer);
}

/** Gives null for a frame that is cut short. Further bytes are left for later firmware to use. */
export function decodeFrame(bytes) {
  if (bytes.length < FRAME_BYTES) return null;
  // Shifts, because making a DataView for every frame would cost more than the rest of decoding.
  return {
    clockMs: (bytes[0] | (bytes[1] << 8) | (bytes[2] << 16) | (bytes[3] << 24)) >>> 0,
    value: bytes[4] | (bytes[5] << 8) | (bytes[6] << 16) | (bytes[7] << 24),
  };
}

/** The signed step between two readings of the clock or the counter, across their wraparound. */
export const stepBetween = (earlier, later) => (later - earlier) | 0;
