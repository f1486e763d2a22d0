import Joi from 'joi';
import { useTranslation } from 'react-i18next';
import { isServerHealthy } from '../../api/auth';
import { Button } from '../../components/Button';
import { TextEntrySheet } from '../../components/TextEntrySheet';
import { i18n } from '../../i18n/i18n';
import { usePlatform } from '../../platform/PlatformContext';
import { updatePreferences, usePreferencesStore } from '../../store/preferences';
import { parseServerAddress } from './serverAddress';

interface ServerAddressSheetProps {
  visible: boolean;
  onClose: () => void;
  onSaved: () => void;
}

function createAddressField() {
  const invalid = i18n.t('signIn.server.invalid');
  return Joi.string()
    .messages({ 'string.empty': invalid })
    .custom((address: string, helpers) => {
      const serverUrl = parseServerAddress(address);
      if (serverUrl === null) return helpers.message({ custom: invalid });
      // iOS would allow cleartext on the local network, which Metro needs in a debug build.
      if (__DEV__ || !serverUrl.startsWith('http:')) return serverUrl;
      return helpers.message({ custom: i18n.t('signIn.server.unencrypted') });
    });
}

export function ServerAddressSheet({ visible, onClose, onSaved }: ServerAddressSheetProps) {
  const { t } = useTranslation();
  const { defaultServerUrl } = usePlatform();
  const hasDefault = defaultServerUrl !== '';
  const currentUrl = usePreferencesStore(state => state.serverUrl);

  function saveServerUrl(serverUrl: string) {
    updatePreferences({ serverUrl });
    onSaved();
  }

  async function saveHealthyServerUrl(serverUrl: string) {
    if (!(await isServerHealthy(serverUrl)))
      throw new Error(`${serverUrl} failed the health check`);
    saveServerUrl(serverUrl);
  }

  function restoreDefaultServerUrl() {
    saveServerUrl(defaultServerUrl);
    onClose();
  }

  return (
    <TextEntrySheet
      visible={visible}
      onClose={onClose}
      title={t('signIn.server.title')}
      subtitle={t(hasDefault ? 'signIn.server.explanation' : 'signIn.server.required')}
      field={{
        label: t('signIn.server.label'),
        placeholder: 'headrace.example.com',
        inputMode: 'url',
        autoCapitalize: 'none',
        autoCorrect: false,
      }}
      schema={createAddressField()}
      savedText={currentUrl}
      submitLabel={t('signIn.server.save')}
      onSubmit={saveHealthyServerUrl}
      describeFailure={() => t('signIn.server.noAnswer')}
      footer={
        hasDefault &&
        currentUrl !== defaultServerUrl && (
          <Button
            variant="secondary"
            label={t('signIn.server.useDefault')}
            onPress={restoreDefaultServerUrl}
          />
        )
      }
    />
  );
}
