import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeError } from '../../api/errors';
import { useDeleteStation } from '../../api/stations';
import type { Station } from '../../api/types';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { normalizeSearchText } from '../../format/searchText';
import { spacing } from '../../theme/tokens';

export function DeleteStationButton({
  station,
  onDeleted,
}: {
  station: Station;
  onDeleted(): void;
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [typedName, setTypedName] = useState('');
  const deletion = useDeleteStation(station.id);
  const { name } = station;

  function openSheet() {
    setTypedName('');
    deletion.reset();
    setIsOpen(true);
  }

  function deleteStation() {
    deletion.mutate(typedName, {
      onSuccess: () => {
        setIsOpen(false);
        showToast(t('stationForm.delete.done', { name }));
        onDeleted();
      },
    });
  }

  return (
    <>
      <Button
        style={styles.button}
        variant="destructive"
        icon="trash"
        label={t('stationForm.delete.action')}
        onPress={openSheet}
      />
      <ConfirmationSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('stationForm.delete.title', { name })}
        message={t('stationForm.delete.message')}
        confirmLabel={t('stationForm.delete.confirm')}
        confirmDisabled={normalizeSearchText(typedName) !== normalizeSearchText(name)}
        onConfirm={deleteStation}
        loading={deletion.isPending}
        error={deletion.error ? describeError(deletion.error) : undefined}
        destructive
      >
        <Notice message={t('stationForm.delete.unitsKeepRunning')} />
        <TextField
          label={t('stationForm.delete.typeName', { name })}
          value={typedName}
          onChangeText={setTypedName}
          autoCorrect={false}
          autoCapitalize="none"
        />
      </ConfirmationSheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.lg } });
