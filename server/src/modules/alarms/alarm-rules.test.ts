import { describe, expect, it } from 'vitest';
import { HOT_UNIT_RULE, setUpAlarms } from '../../../test/alarm-fixture.js';
import { createTestStation } from '../../../test/test-gateway.js';
import { runTransaction } from '../../database/database.js';
import { createAlarmRule } from './alarm-rules.js';

describe('alarm rule routes', () => {
  it.each([
    [{ metric: 'soc', threshold: 101 }, 'threshold'],
    [{ metric: 'level', unitId: 'unit-1' }, 'unitId'],
    [{ durationS: -1 }, 'durationS'],
    [{ metric: 'voltage' }, 'metric'],
  ])('refuses %j and names %s', async (changes, field) => {
    const { postRule } = await setUpAlarms();
    expect(await postRule(changes)).toMatchObject({ status: 422, body: { errors: [{ field }] } });
  });

  it("refuses another station's unit", async () => {
    const { server, operator, postRule } = await setUpAlarms();
    const { station } = await createTestStation(server, { operator });
    expect((await postRule({ unitId: station.units[0].id })).status).toBe(404);
  });

  it('lists 200 rules in two pages and refuses one more', async () => {
    const { server, operator, station, postRule } = await setUpAlarms();
    runTransaction(server.context.database, () => {
      for (let threshold = 0; threshold < 200; threshold++) {
        createAlarmRule(server.context, operator.user, station.id, { ...HOT_UNIT_RULE, threshold });
      }
    });
    expect((await postRule()).body).toMatchObject({ code: 'alarm_rule_limit_reached', limit: 200 });
    const path = `/stations/${station.id}/alarm-rules`;
    const firstPage = (await operator.get(path)).body;
    const secondPage = (await operator.get(`${path}?cursor=${firstPage.nextCursor}`)).body;
    expect(new Set([...firstPage.items, ...secondPage.items].map(rule => rule.id)).size).toBe(200);
  });

  it("answers 404 for another operator's rule", async () => {
    const { server, postRule } = await setUpAlarms();
    const path = `/alarm-rules/${(await postRule()).body.id}`;
    const otherOperator = server.signInOperator();
    expect((await otherOperator.put(path, HOT_UNIT_RULE)).status).toBe(404);
    expect((await otherOperator.delete(path)).status).toBe(404);
  });
});
