import type { ServerContext } from '../../context.js';
import { startPhotoCleanup } from '../photos/photo-cleanup.js';
import { startReadingsFinalizer } from '../repairs/request-readings.js';
import { registerLiveUpdates } from './live-updates.js';
import { registerReconciliation } from './reconciliation.js';

export function startDispatch(context: ServerContext): () => Promise<void> {
  registerLiveUpdates(context);
  registerReconciliation(context);
  const stopReadingsFinalizer = startReadingsFinalizer(context);
  const stopPhotoCleanup = startPhotoCleanup(context);
  return () => {
    stopReadingsFinalizer();
    return stopPhotoCleanup();
  };
}
