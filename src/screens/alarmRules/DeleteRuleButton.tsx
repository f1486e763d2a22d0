import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAlarmRule, type AlarmRule } from '../../api/alarmRules';
import { describeError } from '../../api/errors';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';

export function DeleteRuleButton({ rule, onDeleted }: { rule: AlarmRule; onDeleted: () => void }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteAlarmRule(rule);
  return (
    <>
      <Button
        label={t('alarmRules.delete.button')}
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        visible={isConfirming && !deletion.isSuccess}
        onClose={() => setIsConfirming(false)}
        onHidden={() => deletion.isSuccess && onDeleted()}
        title={t('alarmRules.delete.title')}
        message={t('alarmRules.delete.message')}
        confirmLabel={t('alarmRules.delete.button')}
        onConfirm={() => deletion.mutate()}
        loading={deletion.isPending}
        error={deletion.error ? describeError(deletion.error) : undefined}
        destructive
      />
    </>
  );
}
