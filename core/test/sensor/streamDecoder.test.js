import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStreamDecoder, encodeFrame, RAW_LOAD } from '@gym-station/core/sensor';
import fc from 'fast-check';

function listen() {
  const samples = [];
  const decoder = createStreamDecoder((sample) => samples.push(sample));
  return {
    ...decoder,
    encoder: (clockMs, value = 0) => decoder.pushEncoderFrame(encodeFrame({ clockMs, value })),
    load: (clockMs, value) => decoder.pushLoadFrame(encodeFrame({ clockMs, value })),
    samples,
    each: (field) => samples.map((sample) => sample[field]),
  };
}

test('reads and writes the example frames of the protocol page', () => {
  const load = Uint8Array.of(0x3b, 0xe2, 0x01, 0x00, 0x32, 0x56, 0x04, 0x00);
  const encoder = Uint8Array.of(0x40, 0xe2, 0x01, 0x00, 0x50, 0xfb, 0xff, 0xff);
  const sensor = listen();
  sensor.pushLoadFrame(load);
  sensor.pushEncoderFrame(encoder);

  assert.deepEqual(sensor.samples, [
    { tMs: 123_456, counts: -1200, raw: 284_210, overloaded: false, afterGap: false },
  ]);
  assert.deepEqual(encodeFrame({ clockMs: 123_456, value: -1200 }), encoder);
});

test('drops a short frame and reads the start of a long one', () => {
  const sensor = listen();
  const frame = encodeFrame({ clockMs: 10, value: 7 });
  sensor.pushLoadFrame(frame.slice(0, 7));
  sensor.pushEncoderFrame(frame.slice(0, 7));
  sensor.pushEncoderFrame(new Uint8Array());
  sensor.pushEncoderFrame(Uint8Array.of(...frame, 1, 2, 3));

  assert.deepEqual(sensor.each('counts'), [7]);
  assert.deepEqual(sensor.each('raw'), [null]);
});

test('counts on through a wraparound of the clock and of the counter', () => {
  const sensor = listen();
  sensor.load(2 ** 32 - 8, 500);
  sensor.encoder(2 ** 32 - 5, 2 ** 31 - 2);
  sensor.encoder(5, -(2 ** 31) + 1);

  assert.deepEqual(sensor.samples[1], {
    tMs: 2 ** 32 + 5,
    counts: 2 ** 31 + 1,
    raw: 500,
    overloaded: false,
    afterGap: false,
  });
});

test('a restart is a gap, after which time still rises and the position has not jumped', () => {
  const sensor = listen();
  sensor.load(60_000, 500);
  sensor.encoder(60_000, 900);
  sensor.encoder(10, 0);
  sensor.load(15, 600);
  sensor.encoder(20, 4);

  assert.deepEqual(sensor.each('afterGap'), [false, true, false]);
  assert.deepEqual(sensor.each('counts'), [900, 900, 904]);
  assert.deepEqual(sensor.each('raw'), [500, null, 600]);
  const [before, first, second] = sensor.each('tMs');
  assert.ok(first > before);
  assert.equal(second - first, 10);
});

test('a sensor that restarts just after its last start is not taken for late frames', () => {
  const sensor = listen();
  sensor.encoder(800, 50);
  sensor.markLinkLost();
  sensor.encoder(300, 0);

  assert.deepEqual(sensor.each('afterGap'), [false, true]);
  assert.deepEqual(sensor.each('counts'), [50, 50]);
});

test('a lost link or 1.5 s without a frame is a gap that keeps true time and position', () => {
  const sensor = listen();
  sensor.encoder(0, 0);
  sensor.encoder(1490, 10);
  sensor.encoder(2990, 20);
  sensor.markLinkLost();
  sensor.encoder(3200, 30);
  sensor.encoder(3210, 40);

  assert.deepEqual(sensor.each('afterGap'), [false, false, true, true, false]);
  assert.deepEqual(sensor.each('tMs'), [0, 1490, 2990, 3200, 3210]);
  assert.deepEqual(sensor.each('counts'), [0, 10, 20, 30, 40]);
});

test('holds the newest load for half a second, then has none', () => {
  const sensor = listen();
  sensor.load(1000, 42);
  sensor.load(900, 41);
  [990, 1100, 1500, 1510].forEach((clockMs) => sensor.encoder(clockMs));

  assert.deepEqual(sensor.each('raw'), [42, 42, 42, null]);
});

test('a load pinned at either extreme is an overload', () => {
  const sensor = listen();
  [RAW_LOAD.max, RAW_LOAD.max - 1, RAW_LOAD.min + 1, RAW_LOAD.min].forEach((raw, index) => {
    sensor.load(index * 10, raw);
    sensor.encoder(index * 10);
  });

  assert.deepEqual(sensor.each('overloaded'), [true, false, false, true]);
});

test('gives the true path from any start, whichever frames come again or late', () => {
  const step = fc.record({
    ms: fc.integer({ min: 5, max: 50 }),
    counts: fc.integer({ min: -5000, max: 5000 }),
    echoes: fc.array(fc.nat(20), { maxLength: 3 }),
  });
  const near = (edge) => fc.integer({ min: edge - 3000, max: edge - 1 });

  fc.assert(
    fc.property(near(2 ** 32), near(2 ** 31), fc.array(step), (startMs, startCounts, steps) => {
      const sensor = listen();
      const truth = [{ tMs: startMs, counts: startCounts }];
      sensor.encoder(startMs, startCounts);
      for (const { ms, counts, echoes } of steps) {
        truth.push({ tMs: truth.at(-1).tMs + ms, counts: truth.at(-1).counts + counts });
        for (const framesAgo of [0, ...echoes]) {
          const sent = truth.at(-1 - framesAgo) ?? truth[0];
          sensor.encoder(sent.tMs, sent.counts);
        }
      }

      const unloaded = { raw: null, overloaded: false, afterGap: false };
      assert.deepEqual(
        sensor.samples,
        truth.map((point) => ({ ...point, ...unloaded })),
      );
    }),
    { seed: 5, numRuns: 500 },
  );
});
