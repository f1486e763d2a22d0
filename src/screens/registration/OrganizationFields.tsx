import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Role } from '../../api/types';
import { CODE_INPUT_PROPS } from '../../components/codeInputProps';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getOrganizationField, MEMBERSHIPS, type RegistrationValues } from './registrationForm';

interface OrganizationFieldsProps {
  control: Control<RegistrationValues>;
  role: Role;
}

export function OrganizationFields({ control, role }: OrganizationFieldsProps) {
  const { t } = useTranslation();
  const { field: membership } = useController({ control, name: 'membership' });
  const organizationField = getOrganizationField(role, membership.value);
  return (
    <>
      {role === 'dispatcher' && (
        <Field label={t('registration.organization')}>
          <SegmentedControl
            label={t('registration.organization')}
            options={MEMBERSHIPS.map(value => ({ value, label: t(`registration.${value}`) }))}
            value={membership.value}
            onChange={membership.onChange}
          />
        </Field>
      )}
      {organizationField === 'invitationCode' && (
        <FormTextField
          control={control}
          name="invitationCode"
          label={t('registration.invitationCode')}
          hint={t(
            role === 'technician' ? 'registration.technicianHint' : 'registration.dispatcherHint',
          )}
          {...CODE_INPUT_PROPS}
        />
      )}
      {organizationField === 'organizationName' && (
        <FormTextField
          control={control}
          name="organizationName"
          label={t('registration.organizationName')}
          hint={t('registration.organizationNameHint')}
          autoCapitalize="words"
        />
      )}
    </>
  );
}
