import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors';
import type { Station } from '../../api/types';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { DiscoveryCard } from './DiscoveryCard';
import type { GatewayDiscovery } from './useGatewayDiscovery';
import type { StationFormState } from './useStationForm';

interface GatewaySectionProps {
  form: StationFormState;
  station?: Station;
  discovery: GatewayDiscovery;
}

function getHintKey(station?: Station) {
  if (!station) return 'addHint';
  return station.gatewaySerial === null ? 'releasedHint' : 'editHint';
}

export function GatewaySection({ form, station, discovery }: GatewaySectionProps) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={form.control}
        name="gatewaySerial"
        label={t('stationForm.gateway.serial')}
        hint={
          discovery.result || discovery.error
            ? undefined
            : t(`stationForm.gateway.${getHintKey(station)}`)
        }
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        onChangeText={discovery.handleSerialChange}
      />
      {discovery.isChecking && (
        <Notice tone="neutral" icon="tower-broadcast" message={t('stationForm.gateway.checking')} />
      )}
      {discovery.error && (
        <Notice
          tone="critical"
          message={describeError(discovery.error)}
          action={{
            label: t('stationForm.gateway.checkAgain'),
            onPress: () => discovery.checkSerial(),
          }}
        />
      )}
      {discovery.result && <DiscoveryCard discovery={discovery.result} />}
    </>
  );
}
