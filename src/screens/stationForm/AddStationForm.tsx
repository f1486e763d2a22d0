import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCreateStation } from '../../api/stations';
import { showToast } from '../../components/Toast';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { StationFormLayout } from './StationFormLayout';
import type { StationInput } from './stationSchema';
import { useGatewayDiscovery } from './useGatewayDiscovery';
import { useStationForm } from './useStationForm';

export function AddStationForm() {
  const { t } = useTranslation();
  const form = useStationForm();
  const discovery = useGatewayDiscovery(form);
  const creation = useCreateStation();
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty);

  function createStation(input: StationInput) {
    creation.mutate(input, {
      onSuccess: ({ id, name }) => {
        showToast(t('stationForm.added', { name }));
        leaveScreen(StackActions.replace('Dashboard', { stationId: id }));
      },
    });
  }

  return (
    <StationFormLayout
      form={form}
      discovery={discovery}
      isSaving={creation.isPending}
      saveError={creation.error}
      onSave={createStation}
    >
      {discardSheet}
    </StationFormLayout>
  );
}
