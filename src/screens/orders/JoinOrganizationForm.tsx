import { useTranslation } from 'react-i18next';
import { useJoinOrganization } from '../../api/account';
import { Button } from '../../components/Button';
import { CODE_INPUT_PROPS } from '../../components/codeInputProps';
import { FormTextField } from '../../components/FormTextField';
import { useTextEntry } from '../../components/useTextEntry';
import { createRequiredTextField } from '../../format/requiredText';
import { NoteCard } from './NoteCard';

/** For staff who have not joined an organization, or were removed from theirs. */
export function JoinOrganizationForm() {
  const { t } = useTranslation();
  const { mutateAsync: joinOrganization } = useJoinOrganization();
  const { fieldProps, buttonProps } = useTextEntry({
    schema: createRequiredTextField(),
    onSubmit: joinOrganization,
  });
  return (
    <NoteCard
      icon="users"
      tone="success"
      title={t('orders.join.title')}
      text={t('orders.join.message')}
    >
      <FormTextField
        {...CODE_INPUT_PROPS}
        {...fieldProps}
        label={t('registration.invitationCode')}
      />
      <Button label={t('orders.join.action')} {...buttonProps} />
    </NoteCard>
  );
}
