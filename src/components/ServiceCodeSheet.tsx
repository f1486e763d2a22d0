import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError } from '../api/errors';
import { useChangeServiceOrganization } from '../api/serviceOrganization';
import type { Station } from '../api/types';
import { Button } from './Button';
import { FormTextField } from './FormTextField';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { showToast } from './Toast';

interface ServiceCodeSheetProps {
  visible: boolean;
  station: Pick<Station, 'id' | 'name' | 'serviceOrganizationName'>;
  /** Also called after a save. */
  onClose: () => void;
  onSaved?: (station: Station) => void;
}

/** Sets or changes the organization that serves a station. */
export function ServiceCodeSheet({ visible, station, onClose, onSaved }: ServiceCodeSheetProps) {
  const { t } = useTranslation();
  const changeOrganization = useChangeServiceOrganization(station.id);
  const { control, handleSubmit, setError, reset } = useForm({ defaultValues: { code: '' } });

  const submit = handleSubmit(({ code }) => {
    if (code.trim() === '') return setError('code', { message: t('common.validation.required') });
    changeOrganization.mutate(code, {
      onError: error => setError('code', { message: describeError(error) }),
      onSuccess: saved => {
        onClose();
        showToast(
          t('serviceCode.saved', { organization: saved.serviceOrganizationName, name: saved.name }),
        );
        onSaved?.(saved);
      },
    });
  });

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      onHidden={() => reset()}
      title={t('serviceCode.title')}
      subtitle={station.name}
      footer={
        <Button
          label={t('serviceCode.save')}
          loading={changeOrganization.isPending}
          onPress={submit}
        />
      }
    >
      <Text color="secondary">{t('serviceCode.explanation')}</Text>
      {station.serviceOrganizationName !== null && (
        <Notice
          tone="info"
          message={t('serviceCode.replaces', { organization: station.serviceOrganizationName })}
        />
      )}
      <FormTextField
        control={control}
        name="code"
        label={t('serviceCode.label')}
        placeholder="XXXXX-XXXXX-XXXXX-XXXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
