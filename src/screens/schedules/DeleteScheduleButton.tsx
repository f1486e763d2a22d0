import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors';
import { useDeleteSchedule, type Schedule } from '../../api/schedules';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { showToast } from '../../components/Toast';
import { formatDays, formatTask } from './scheduleDisplay';

interface DeleteScheduleButtonProps {
  schedule: Schedule;
  onDeleted: () => void;
}

export function DeleteScheduleButton({ schedule, onDeleted }: DeleteScheduleButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const deletion = useDeleteSchedule(schedule);

  function openSheet() {
    deletion.reset();
    setIsOpen(true);
  }

  function deleteSchedule() {
    deletion.mutate(undefined, {
      onSuccess: () => {
        setIsOpen(false);
        showToast(t('schedules.delete.done'));
        onDeleted();
      },
    });
  }

  return (
    <>
      <Button
        variant="destructive"
        icon="trash"
        label={t('schedules.delete.action')}
        onPress={openSheet}
      />
      <ConfirmationSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('schedules.delete.title')}
        subtitle={`${formatTask(schedule)} · ${schedule.time} · ${formatDays(schedule.days)}`}
        message={t('schedules.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteSchedule}
        loading={deletion.isPending}
        error={deletion.error ? describeError(deletion.error) : undefined}
        destructive
      />
    </>
  );
}
