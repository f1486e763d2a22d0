import { expect, test } from 'vitest';
import { gatewayMessageSchema } from './protocol.js';

test('parses an absent or implausible measurement as null and keeps the frame', () => {
  const unit = { key: 'u1', state: 'spinning', kw: 470, tempC: 6553.5, flowM3s: '2' };
  const frame = { type: 'telemetry', ts: 1, units: [unit], storage: { socPct: 255 } };
  expect(gatewayMessageSchema.parse(frame)).toMatchObject({
    units: [{ state: null, kw: 470, energyKwh: null, tempC: null, flowM3s: null }],
    levelM: null,
    storage: { socPct: null },
  });
});

test('rejects a declaration with duplicate unit keys', () => {
  const unit = { key: 'u1', name: 'Unit 1', ratedKw: 500 };
  const message = {
    type: 'connection.start',
    protocolVersion: 1,
    streamId: 's',
    units: [unit, unit],
  };
  expect(() => gatewayMessageSchema.parse(message)).toThrow(/unique/);
});
