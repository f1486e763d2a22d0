import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isServerHealthy } from '../../api/auth';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Sheet } from '../../components/Sheet';
import { usePlatform } from '../../platform/PlatformContext';
import { updatePreferences, usePreferencesStore } from '../../store/preferences';
import { parseServerAddress } from './serverAddress';

interface ServerAddressSheetProps {
  visible: boolean;
  onClose: () => void;
  onSaved: () => void;
}

export function ServerAddressSheet({ visible, onClose, onSaved }: ServerAddressSheetProps) {
  const { t } = useTranslation();
  const { defaultServerUrl } = usePlatform();
  const currentUrl = usePreferencesStore(state => state.serverUrl);
  const { control, handleSubmit, setError, reset, formState } = useForm({
    values: { address: currentUrl },
  });

  function saveServerUrl(serverUrl: string) {
    updatePreferences({ serverUrl });
    onSaved();
    onClose();
  }

  const submit = handleSubmit(async ({ address }) => {
    const serverUrl = parseServerAddress(address);
    const showError = (reason: 'invalid' | 'unencrypted' | 'noAnswer') =>
      setError('address', { message: t(`signIn.server.${reason}`) });
    if (serverUrl === null) showError('invalid');
    // iOS would allow cleartext on the local network, which Metro needs in a debug build.
    else if (!__DEV__ && serverUrl.startsWith('http:')) showError('unencrypted');
    else if (await isServerHealthy(serverUrl)) saveServerUrl(serverUrl);
    else showError('noAnswer');
  });

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      onHidden={() => reset()}
      title={t('signIn.server.title')}
      subtitle={t('signIn.server.explanation')}
      footer={
        <>
          <Button
            label={t('signIn.server.save')}
            loading={formState.isSubmitting}
            onPress={submit}
          />
          {currentUrl !== defaultServerUrl && (
            <Button
              variant="secondary"
              label={t('signIn.server.useDefault')}
              onPress={() => saveServerUrl(defaultServerUrl)}
            />
          )}
        </>
      }
    >
      <FormTextField
        control={control}
        name="address"
        label={t('signIn.server.label')}
        placeholder="headrace.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
