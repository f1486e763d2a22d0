import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useJoinOrganization } from '../../api/account';
import { describeError } from '../../api/errors';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { NoteCard } from './NoteCard';

export function JoinOrganizationForm() {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { code: '' } });
  const { mutateAsync: joinOrganization } = useJoinOrganization();
  const showError = (message: string) => setError('code', { message });

  const submitCode = handleSubmit(async ({ code }) => {
    if (code.trim() === '') return showError(t('common.validation.required'));
    await joinOrganization(code.trim()).catch(error => showError(describeError(error)));
  });

  return (
    <NoteCard
      icon="users"
      tone="success"
      title={t('orders.join.title')}
      text={t('orders.join.message')}
    >
      <FormTextField
        control={control}
        name="code"
        label={t('registration.invitationCode')}
        placeholder="XXXXX-XXXXX-XXXXX-XXXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => void submitCode()}
      />
      <Button
        label={t('orders.join.action')}
        loading={formState.isSubmitting}
        onPress={submitCode}
      />
    </NoteCard>
  );
}
