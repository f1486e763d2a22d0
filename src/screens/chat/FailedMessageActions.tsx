import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { removeUnsentMessage, retryMessage } from '../../offline/chatOutbox';
import { spacing } from '../../theme/tokens';

export function FailedMessageActions({ id, text }: { id: string; text: string }) {
  const { t } = useTranslation();
  const [step, setStep] = useState<'idle' | 'confirming' | 'confirmed'>('idle');
  return (
    <View style={styles.actions}>
      <Button
        size="small"
        variant="destructive"
        label={t('common.delete')}
        onPress={() => setStep('confirming')}
      />
      <Button
        size="small"
        variant="outline"
        icon="rotate-right"
        label={t('chat.sendAgain')}
        onPress={() => retryMessage(id)}
      />
      <ConfirmationSheet
        visible={step === 'confirming'}
        onClose={() => setStep('idle')}
        // The removal unmounts this sheet, so it waits for the closing animation.
        onHidden={() => step === 'confirmed' && removeUnsentMessage(id)}
        title={t('chat.deleteUnsent.title')}
        message={text}
        confirmLabel={t('chat.deleteUnsent.confirm')}
        onConfirm={() => setStep('confirmed')}
        destructive
      />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: spacing.sm } });
