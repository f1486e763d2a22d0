import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmationSheetProps extends Omit<SheetProps, 'footer' | 'scroll'> {
  message?: string;
  /** Names the action, such as "Delete station". */
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  destructive?: boolean;
  loading?: boolean;
  confirmDisabled?: boolean;
  error?: string;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive,
  loading,
  confirmDisabled,
  error,
  children,
  ...sheet
}: ConfirmationSheetProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      {error ? <Notice tone="critical" message={error} /> : null}
      <Button
        label={confirmLabel}
        variant={destructive ? 'stop' : 'primary'}
        loading={loading}
        disabled={confirmDisabled}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={sheet.onClose}
      />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      {message ? <Text color="secondary">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
