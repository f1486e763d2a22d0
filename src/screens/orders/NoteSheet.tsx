import { useTranslation } from 'react-i18next';
import { useOwnLockouts } from '../../api/lockouts';
import type { WorkOrder } from '../../api/orderCache';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { isNoteTooLong, MAX_NOTE_LENGTH } from '../../format/noteField';
import { enqueueOrderUpdate } from '../../offline/offlineQueue';
import { saveDraft, submitDraft, useNoteDraft } from '../../offline/orderDrafts';

interface NoteSheetProps {
  order: WorkOrder;
  /** Turns the sheet into the confirmation of Complete. */
  isCompleting: boolean;
  visible: boolean;
  onClose: () => void;
}

/** Every keystroke is saved on the phone, and closing the sheet queues the note. */
export function NoteSheet({ order, isCompleting, visible, onClose }: NoteSheetProps) {
  const { t } = useTranslation();
  const notes = useNoteDraft(order.id) ?? order.notes;
  const isTooLong = isNoteTooLong(notes);
  const failedCount = order.checklist.filter(entry => entry.ok === false).length;
  const hasLock = useOwnLockouts().data?.some(({ stationId }) => stationId === order.stationId);

  function saveNote() {
    if (!isTooLong) submitDraft(order);
    onClose();
  }

  function completeOrder() {
    saveNote();
    enqueueOrderUpdate(order, { type: 'complete' });
  }

  return (
    <Sheet
      visible={visible}
      onClose={saveNote}
      title={t(isCompleting ? 'orders.completeTitle' : 'orders.addNote')}
      subtitle={isCompleting ? t('orders.completeMessage') : undefined}
      footer={
        <Button
          label={t(isCompleting ? 'orders.completeConfirm' : 'common.save')}
          disabled={isTooLong || !visible}
          onPress={isCompleting ? completeOrder : saveNote}
        />
      }
    >
      {isCompleting && failedCount > 0 && (
        <Notice message={t('orders.failedChecks', { count: failedCount })} />
      )}
      {isCompleting && hasLock && <Notice icon="lock" message={t('orders.lockReminder')} />}
      <TextField
        multiline
        label={t('orders.note')}
        placeholder={t('orders.notePlaceholder')}
        value={notes}
        error={isTooLong ? t('orders.noteTooLong', { limit: MAX_NOTE_LENGTH }) : undefined}
        onChangeText={text => saveDraft(order.id, { notes: text })}
      />
    </Sheet>
  );
}
