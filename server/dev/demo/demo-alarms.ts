import type { ServerContext } from '../../src/context.js';
import { createAlarmRule } from '../../src/modules/alarms/alarm-rules.js';
import type { AlarmRuleInput } from '../../src/modules/alarms/schemas.js';
import type { User } from '../../src/modules/auth/tables.js';

/**
 * The rules exist before the history is uploaded, so the real engine logs the past events. The
 * temperature warning is within the range of a loaded unit.
 */
export function seedAlarmRules(context: ServerContext, owner: User, stationId: string): void {
  const rules: AlarmRuleInput[] = [
    { metric: 'temp', op: 'gt', threshold: 70, durationS: 10, level: 'critical' },
    { metric: 'temp', op: 'gt', threshold: 55, durationS: 600, level: 'warning' },
    { metric: 'kw', op: 'lt', threshold: 20, durationS: 1800, level: 'info' },
    { metric: 'rain_mm', op: 'gt', threshold: 10, durationS: 0, level: 'warning' },
  ];
  for (const rule of rules) createAlarmRule(context, owner, stationId, rule);
}
