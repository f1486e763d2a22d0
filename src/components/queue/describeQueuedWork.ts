import { formatSiteReading } from '../../format/siteReadings';
import { i18n } from '../../i18n/i18n';
import type { QueuedWork } from '../../offline/queueItems';

export function describeQueuedWork(work: QueuedWork): string {
  if (work.kind === 'repairRequest') return i18n.t(`queue.requests.${work.body.kind ?? 'repair'}`);
  const update = work.body;
  if (update.type === 'checklist') {
    const answer = update.ok === null ? 'unanswered' : update.ok ? 'ok' : 'failed';
    return i18n.t(`orders.answers.${answer}`, { item: i18n.t(`orders.checks.${update.item}`) });
  }
  if (update.type === 'reading') {
    const name = i18n.t(`orders.readingNames.${update.code}`);
    return `${name} ${formatSiteReading(update.code, update.value)}`;
  }
  return i18n.t(`queue.updates.${update.type}`);
}

export function getQueuedNote(work: QueuedWork): string | undefined {
  if (work.kind === 'repairRequest') return work.body.note ?? undefined;
  return 'notes' in work.body ? work.body.notes : undefined;
}
