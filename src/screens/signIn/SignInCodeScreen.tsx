import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRequestCode, useVerifyCode } from '../../api/auth';
import { describeError, isRefusal } from '../../api/errors';
import { Button } from '../../components/Button';
import { IconSquare } from '../../components/IconSquare';
import { Notice } from '../../components/Notice';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { CODE_LENGTH } from './codeDigits';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';

export function SignInCodeScreen({ navigation, route }: StackScreenProps<'SignInCode'>) {
  const { t } = useTranslation();
  const { identifier } = route.params;
  const isEmail = identifier.includes('@');
  const [resendAt, setResendAt] = useState(route.params.resendAt);
  const [code, setCode] = useState('');
  const verification = useVerifyCode();
  const codeRequest = useRequestCode();
  const isCodeRefused = isRefusal(verification.error);

  function verifyCode(digits: string) {
    codeRequest.reset();
    verification.mutate(
      { identifier, code: digits },
      { onError: error => isRefusal(error) && setCode('') },
    );
  }

  function changeCode(digits: string) {
    // Each verification uses one of the code's five attempts.
    if (verification.isPending || digits === code) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) verifyCode(digits);
    else verification.reset();
  }

  function resendCode() {
    verification.reset();
    setCode('');
    codeRequest.mutate({ identifier }, { onSuccess: sentCode => setResendAt(sentCode.resendAt) });
  }

  return (
    <Screen
      title={t('signIn.code.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('signIn.code.submit')}
          disabled={code.length < CODE_LENGTH}
          loading={verification.isPending}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <View style={styles.recipient}>
        <IconSquare icon={isEmail ? 'envelope' : 'comment-sms'} tone="success" size={56} />
        <View style={styles.recipientText}>
          <Text color="secondary">{t('signIn.code.sentTo')}</Text>
          <Text variant="title">{identifier}</Text>
        </View>
      </View>
      <CodeInput
        label={t('signIn.code.label')}
        value={code}
        onChange={changeCode}
        error={isCodeRefused ? describeError(verification.error) : undefined}
      />
      {!isCodeRefused && (
        <RequestErrorNotice error={verification.error} onRetry={() => verifyCode(code)} />
      )}
      <RequestErrorNotice error={codeRequest.error} onRetry={resendCode} />
      {codeRequest.isSuccess && <Notice tone="success" message={t('signIn.code.resent')} />}
      <ResendButton
        key={resendAt}
        resendAt={resendAt}
        loading={codeRequest.isPending}
        onPress={resendCode}
      />
      <Text variant="caption" color="tertiary" align="center">
        {t(isEmail ? 'signIn.email.help' : 'signIn.phone.help')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  recipient: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  recipientText: { flex: 1, gap: 2 },
});
