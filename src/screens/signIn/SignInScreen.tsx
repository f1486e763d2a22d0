import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRequestCode } from '../../api/auth';
import { describeError, getProblem } from '../../api/errors';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { getLanguage } from '../../i18n/i18n';
import type { StackScreenProps } from '../../navigation/routes';
import { usePreferencesStore } from '../../store/preferences';
import { spacing } from '../../theme/tokens';
import { getDefaultRegion } from './countries';
import { CountryCodeButton } from './CountryCodeButton';
import { ServerAddressSheet } from './ServerAddressSheet';
import { SignInHero } from './SignInHero';
import { SignInPreferences } from './SignInPreferences';

const METHODS = ['phone', 'email'] as const;
type Method = (typeof METHODS)[number];

const INPUT_PROPS = {
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  email: { inputMode: 'email', autoComplete: 'email', placeholder: 'name@example.com' },
} as const;

function isIdentifierProblem(error: unknown): boolean {
  const code = getProblem(error)?.code;
  return code === 'invalid_phone' || code === 'invalid_email';
}

/** The server alone decides what is a valid number or address. */
function createSchema(method: Method, message: string) {
  const field = Joi.string().trim().max(254).messages({ '*': message });
  return Joi.object({ [method]: method === 'email' ? field.pattern(/[@＠]/) : field }).unknown();
}

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const [method, setMethod] = useState<Method>('phone');
  const [region, setRegion] = useState(() =>
    getDefaultRegion(Intl.DateTimeFormat().resolvedOptions().locale, getLanguage()),
  );
  const hasServer = usePreferencesStore(state => state.serverUrl !== '');
  const [isServerSheetOpen, setIsServerSheetOpen] = useState(!hasServer);
  const openServerSheet = () => setIsServerSheetOpen(true);
  const codeRequest = useRequestCode();
  const { control, handleSubmit, setError, clearErrors } = useForm<Record<Method, string>>({
    defaultValues: { phone: '', email: '' },
    resolver: joiResolver(createSchema(method, t(`signIn.${method}.required`))),
  });
  const hasCallingCode = /^\s*[+＋]/.test(useWatch({ control, name: 'phone' }));

  const requestCode = handleSubmit(values =>
    codeRequest.mutate(
      { identifier: values[method], region },
      {
        onSuccess: sentCode => navigation.navigate('SignInCode', sentCode),
        onError(error) {
          if (isIdentifierProblem(error)) setError(method, { message: describeError(error) });
        },
      },
    ),
  );
  const submit = hasServer ? requestCode : openServerSheet;

  function clearFailure() {
    codeRequest.reset();
    clearErrors();
  }

  return (
    <Screen
      footer={
        <>
          {!isIdentifierProblem(codeRequest.error) && (
            <RequestErrorNotice error={codeRequest.error} onRetry={submit} />
          )}
          <Button label={t('signIn.sendCode')} loading={codeRequest.isPending} onPress={submit} />
        </>
      }
    >
      <SignInHero />
      <View style={styles.titles}>
        <Text role="heading" variant="largeTitle">
          {t('signIn.title')}
        </Text>
        <Text color="secondary">{t('signIn.subtitle')}</Text>
      </View>
      <SegmentedControl
        label={t('signIn.method')}
        options={METHODS.map(value => ({ value, label: t(`signIn.${value}.tab`) }))}
        value={method}
        onChange={value => {
          setMethod(value);
          clearFailure();
        }}
      />
      <FormTextField
        key={method}
        control={control}
        name={method}
        label={t(`signIn.${method}.label`)}
        leading={
          method === 'phone' &&
          !hasCallingCode && (
            <CountryCodeButton
              region={region}
              onChange={value => {
                setRegion(value);
                clearFailure();
              }}
            />
          )
        }
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
        {...INPUT_PROPS[method]}
      />
      <SignInPreferences onServerPress={openServerSheet} />
      <ServerAddressSheet
        visible={isServerSheetOpen}
        onClose={() => setIsServerSheetOpen(false)}
        onSaved={clearFailure}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ titles: { gap: 2, marginTop: spacing.sm } });
