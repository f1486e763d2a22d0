import { joiResolver } from '@hookform/resolvers/joi';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRegister } from '../../api/auth';
import { describeError, getProblem } from '../../api/errors';
import { signOut } from '../../api/session';
import type { Role } from '../../api/types';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import type { IconName } from '../../components/Icon';
import { OptionCard } from '../../components/OptionCard';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAuthenticationStore } from '../../store/authentication';
import { spacing } from '../../theme/tokens';
import { OrganizationFields } from './OrganizationFields';
import {
  createRegistrationSchema,
  toRegistration,
  type RegistrationValues,
} from './registrationForm';

const ROLE_OPTIONS: { role: Role; icon: IconName }[] = [
  { role: 'operator', icon: 'water' },
  { role: 'technician', icon: 'screwdriver-wrench' },
  { role: 'dispatcher', icon: 'headset' },
];

const isInvitationProblem = (error: unknown) =>
  getProblem(error)?.code === 'invalid_invitation_code';

export function RegistrationScreen() {
  const { t } = useTranslation();
  const identifier = useAuthenticationStore(({ user }) => user?.phone ?? user?.email ?? undefined);
  const registration = useRegister();
  // No role is preselected, because the choice is permanent.
  const { control, handleSubmit, setError, clearErrors } = useForm<RegistrationValues>({
    defaultValues: {
      displayName: '',
      membership: 'join',
      invitationCode: '',
      organizationName: '',
    },
    resolver: joiResolver(createRegistrationSchema()),
  });
  const { field: roleField } = useController({ control, name: 'role' });

  const submit = handleSubmit(values =>
    registration.mutate(toRegistration(values), {
      onError(error) {
        if (!isInvitationProblem(error)) return;
        setError('invitationCode', { message: describeError(error) }, { shouldFocus: true });
      },
    }),
  );

  return (
    <Screen
      title={t('registration.title')}
      subtitle={identifier}
      action={<Button variant="text" size="small" label={t('common.signOut')} onPress={signOut} />}
      footer={
        <>
          {!isInvitationProblem(registration.error) && (
            <RequestErrorNotice error={registration.error} onRetry={submit} />
          )}
          <Button
            label={t('common.continue')}
            disabled={!roleField.value}
            loading={registration.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <View style={styles.question}>
        <Text variant="heading">{t('registration.question')}</Text>
        <Text variant="caption" color="secondary">
          {t('registration.permanent')}
        </Text>
      </View>
      <View role="radiogroup" aria-label={t('registration.question')} style={styles.roles}>
        {ROLE_OPTIONS.map(({ role, icon }) => (
          <OptionCard
            key={role}
            icon={icon}
            title={t(`common.roles.${role}`)}
            description={t(`registration.roles.${role}`)}
            selected={role === roleField.value}
            onPress={() => {
              roleField.onChange(role);
              clearErrors();
            }}
          />
        ))}
      </View>
      <FormTextField
        control={control}
        name="displayName"
        label={t('registration.displayName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      {roleField.value && <OrganizationFields control={control} role={roleField.value} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { gap: 2, marginTop: spacing.sm },
  roles: { gap: spacing.sm, marginBottom: spacing.xs },
});
