import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, isUnreachable } from '../../api/errors';
import { useCreateLockout } from '../../api/lockouts';
import type { Station, Unit } from '../../api/types';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';

interface LockSheetProps {
  station: Station;
  unit: Unit;
  visible: boolean;
  onClose: () => void;
}

export function LockSheet({ station, unit, visible, onClose }: LockSheetProps) {
  const { t } = useTranslation();
  const [note, setNote] = useState('');
  const { mutate, reset, error, isPending } = useCreateLockout(station.id, unit.id);
  const errorText = isUnreachable(error) ? t('lockout.lock.unreachable') : describeError(error);
  const createLockout = () =>
    mutate(note, {
      onSuccess: () => {
        setNote('');
        onClose();
      },
    });
  return (
    <ConfirmationSheet
      visible={visible}
      onClose={onClose}
      onHidden={reset}
      title={t('lockout.lock.title', { unit: unit.name })}
      subtitle={station.name}
      message={t('lockout.lock.message')}
      confirmLabel={t('lockout.lock.confirm')}
      onConfirm={createLockout}
      loading={isPending}
      error={error ? errorText : undefined}
      destructive
    >
      <Notice message={t('lockout.isolation')} />
      <TextField label={t('lockout.lock.note')} value={note} onChangeText={setNote} />
    </ConfirmationSheet>
  );
}
