import { CommonActions, StackActions } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors';
import { useUpdateStation } from '../../api/stations';
import type { Station } from '../../api/types';
import { showToast } from '../../components/Toast';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { DeleteStationButton } from './DeleteStationButton';
import { ReplaceGatewaySheet } from './ReplaceGatewaySheet';
import { StationFormLayout } from './StationFormLayout';
import { pickEditedFields, type StationInput } from './stationSchema';
import { useGatewayDiscovery } from './useGatewayDiscovery';
import { useStationForm } from './useStationForm';

export function EditStationForm({ station, notice }: { station: Station; notice: ReactNode }) {
  const { t } = useTranslation();
  const form = useStationForm(station);
  const { isDirty, dirtyFields } = form.formState;
  const discovery = useGatewayDiscovery(form, station);
  const update = useUpdateStation(station.id);
  const { discardSheet, leaveScreen } = useDiscardGuard(isDirty);
  const [unconfirmedInput, setUnconfirmedInput] = useState<StationInput | null>(null);

  function updateStation(input: StationInput) {
    update.mutate(pickEditedFields(input, dirtyFields), {
      onSuccess: () => {
        setUnconfirmedInput(null);
        showToast(t('stationForm.saved'));
        leaveScreen(CommonActions.goBack());
      },
    });
  }

  function handleSave(input: StationInput) {
    if (!isDirty) return leaveScreen(CommonActions.goBack());
    if (!discovery.result) return updateStation(input);
    update.reset();
    setUnconfirmedInput(input);
  }

  return (
    <StationFormLayout
      form={form}
      discovery={discovery}
      station={station}
      isSaving={update.isPending}
      saveError={unconfirmedInput ? null : update.error}
      onSave={handleSave}
      notice={notice}
    >
      <DeleteStationButton
        station={station}
        onDeleted={() => leaveScreen(StackActions.popToTop())}
      />
      {discovery.result && (
        <ReplaceGatewaySheet
          visible={unconfirmedInput !== null}
          station={station}
          discovery={discovery.result}
          loading={update.isPending}
          error={update.error ? describeError(update.error) : undefined}
          onConfirm={() => unconfirmedInput && updateStation(unconfirmedInput)}
          onClose={() => setUnconfirmedInput(null)}
        />
      )}
      {discardSheet}
    </StationFormLayout>
  );
}
