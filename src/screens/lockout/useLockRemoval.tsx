import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors';
import { useRemoveLockout, type Lockout } from '../../api/lockouts';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { useAuthenticationStore } from '../../store/authentication';

/** Render `removalSheet` outside the lock's row, which unmounts when the lock is removed. */
export function useLockRemoval() {
  const [lockout, setLockout] = useState<Lockout | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  return {
    openRemoval(selectedLockout: Lockout) {
      setLockout(selectedLockout);
      setIsVisible(true);
    },
    removalSheet: lockout && (
      <RemoveLockSheet
        key={lockout.id}
        lockout={lockout}
        visible={isVisible}
        onClose={() => setIsVisible(false)}
      />
    ),
  };
}

interface RemoveLockSheetProps {
  lockout: Lockout;
  visible: boolean;
  onClose: () => void;
}

/** Releases the user's own lock, or overrides another person's with a reason. */
function RemoveLockSheet({ lockout, visible, onClose }: RemoveLockSheetProps) {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const isOverride = useAuthenticationStore(state => state.user?.id !== lockout.userId);
  const { mutate, reset, error, isPending } = useRemoveLockout(lockout);
  const kind = isOverride ? 'override' : 'release';
  const name = lockout.userName ?? t('lockout.deletedUser');
  const removeLockout = () =>
    mutate(isOverride ? reason : undefined, {
      onSuccess: () => {
        onClose();
        showToast(t(`lockout.${kind}.done`));
      },
    });
  return (
    <ConfirmationSheet
      visible={visible}
      onClose={onClose}
      onHidden={reset}
      title={t(`lockout.${kind}.title`, { name })}
      subtitle={`${lockout.stationName} · ${lockout.unitName}`}
      message={t(`lockout.${kind}.message`)}
      confirmLabel={t(`lockout.${kind}.confirm`)}
      confirmDisabled={isOverride && reason.trim() === ''}
      onConfirm={removeLockout}
      loading={isPending}
      error={error ? describeError(error) : undefined}
      destructive={isOverride}
    >
      {isOverride && (
        <>
          <Notice message={t('lockout.override.warning')} />
          <TextField label={t('lockout.override.reason')} value={reason} onChangeText={setReason} />
        </>
      )}
    </ConfirmationSheet>
  );
}
