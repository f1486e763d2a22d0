import { useTranslation } from 'react-i18next';
import { useChangeServiceOrganization } from '../api/serviceOrganization';
import type { Station } from '../api/types';
import { createRequiredTextField } from '../format/requiredText';
import { CODE_INPUT_PROPS } from './codeInputProps';
import { Notice } from './Notice';
import { Text } from './Text';
import { TextEntrySheet } from './TextEntrySheet';
import { showToast } from './Toast';

interface ServiceCodeSheetProps {
  visible: boolean;
  station: Pick<Station, 'id' | 'name' | 'serviceOrganizationName'>;
  /** Also called after a save. */
  onClose: () => void;
}

/** Sets or changes the organization that serves a station. */
export function ServiceCodeSheet({ visible, station, onClose }: ServiceCodeSheetProps) {
  const { t } = useTranslation();
  const { mutateAsync: changeOrganization } = useChangeServiceOrganization(station.id);

  async function saveCode(code: string) {
    const { name, serviceOrganizationName: organization } = await changeOrganization(code);
    showToast(t('serviceCode.saved', { organization, name }));
  }

  return (
    <TextEntrySheet
      visible={visible}
      onClose={onClose}
      title={t('serviceCode.title')}
      subtitle={station.name}
      field={{ ...CODE_INPUT_PROPS, label: t('serviceCode.label') }}
      schema={createRequiredTextField()}
      submitLabel={t('serviceCode.save')}
      onSubmit={saveCode}
    >
      <Text color="secondary">{t('serviceCode.explanation')}</Text>
      {station.serviceOrganizationName !== null && (
        <Notice
          tone="info"
          message={t('serviceCode.replaces', { organization: station.serviceOrganizationName })}
        />
      )}
    </TextEntrySheet>
  );
}
