import { useWatch } from 'react-hook-form';
import { useDiscoverGateway } from '../../api/stations';
import type { Station } from '../../api/types';
import { sumRatedKw } from './discoveredUnits';
import { findSerialError, normalizeSerial } from './gatewaySerial';
import type { StationFormState } from './useStationForm';

/** The server's check of the serial that is in the form now. Results for other serials are hidden. */
export function useGatewayDiscovery(form: StationFormState, station?: Station) {
  const mutation = useDiscoverGateway();
  const serial = normalizeSerial(useWatch({ control: form.control, name: 'gatewaySerial' }));
  const isCurrent = mutation.variables === serial;

  function checkSerial(serialToCheck = serial) {
    mutation.mutate(serialToCheck, {
      onSuccess: ({ units }) => {
        // A prefilled value is not dirty, so the next gateway replaces it and typed text stays.
        if (station || form.getFieldState('ratedKw').isDirty) return;
        form.resetField('ratedKw', { defaultValue: String(sumRatedKw(units)) });
      },
    });
  }

  function handleSerialChange(text: string) {
    const typedSerial = normalizeSerial(text);
    if (findSerialError(typedSerial)) return;
    form.setValue('gatewaySerial', typedSerial, { shouldDirty: true });
    // Failed checks are rate-limited, so a serial is checked again only on request.
    if (typedSerial !== station?.gatewaySerial && typedSerial !== mutation.variables)
      checkSerial(typedSerial);
  }

  return {
    result: isCurrent ? mutation.data : undefined,
    error: isCurrent ? mutation.error : null,
    isChecking: isCurrent && mutation.isPending,
    checkSerial,
    handleSerialChange,
  };
}

export type GatewayDiscovery = ReturnType<typeof useGatewayDiscovery>;
