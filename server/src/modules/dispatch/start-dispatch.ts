import type { ServerContext } from '../../context.js';
import { startPhotoCleanup } from '../photos/photo-cleanup.js';
import { registerLiveUpdates } from './live-updates.js';
import { registerServiceNotifications } from './notifications.js';
import { registerReconciliation } from './reconciliation.js';

export function startDispatch(context: ServerContext): () => Promise<void> {
  registerLiveUpdates(context);
  registerServiceNotifications(context);
  registerReconciliation(context);
  return startPhotoCleanup(context);
}
