import type { ServerContext } from '../../context.js';
import { startBackfillAlarms } from './backfill-alarms.js';
import { createConditionLoader } from './condition-loader.js';
import { registerLiveAlarms } from './live-alarms.js';
import { startOfflineAlarms } from './offline-alarms.js';

export function startAlarms(context: ServerContext): () => void {
  const loader = createConditionLoader(context.database);
  registerLiveAlarms(context, loader);
  const stopBackfillAlarms = startBackfillAlarms(context, loader);
  const stopOfflineAlarms = startOfflineAlarms(context);
  return () => {
    stopOfflineAlarms();
    stopBackfillAlarms();
  };
}
