import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { MAX_BACKFILL_BYTES } from '../../src/modules/gateways/protocol.js';
import { HOUR_MS } from '../../src/time/durations.js';
import { createTemporaryDirectory } from '../../test/temporary-directory.js';
import { buildBackfillMessage } from '../link/backfill-message.js';
import { openGatewayStore } from './gateway-store.js';

function createFilledBuffer(frameCount, values = { levelM: 102 }) {
  const store = openGatewayStore(join(createTemporaryDirectory(), 'gateway.sqlite'));
  onTestFinished(store.close);
  store.runTransaction(() => {
    for (let index = 0; index < frameCount; index++) store.frames.append(index * 5000, values);
  });
  return store.frames;
}

test('downsamples frames older than an hour to one a minute', () => {
  const frames = createFilledBuffer(1440);
  frames.compact(1.5 * HOUR_MS + 20_000);
  frames.compact(2 * HOUR_MS);
  const times = frames.listAfter(0, 2000).map(frame => frame.ts);
  expect(times.slice(0, 60)).toEqual(Array.from({ length: 60 }, (_, minute) => minute * 60_000));
  expect(times).toHaveLength(60 + 720);
});

test('deletes the oldest frames beyond its capacity', () => {
  const frames = createFilledBuffer(10);
  frames.compact(0, 3);
  expect(frames.listAfter(0, 10).map(frame => frame.sequence)).toEqual([8, 9, 10]);
});

test('never reuses the sequence of an acknowledged frame', () => {
  const frames = createFilledBuffer(3);
  frames.deleteThrough(3);
  expect(frames.getLastSequence()).toBe(3);
  expect(frames.append(0, { levelM: 102 })).toBe(4);
});

test('limits a backfill message to 512 KB', () => {
  const frames = createFilledBuffer(500, { units: [{ key: '机'.repeat(700) }] });
  const { text, lastSequence } = buildBackfillMessage(frames.listAfter(0, 500));
  expect(Buffer.byteLength(text)).toBeLessThanOrEqual(MAX_BACKFILL_BYTES);
  expect(lastSequence).toBeGreaterThan(200);
  expect(JSON.parse(text).frames).toHaveLength(lastSequence);
});
