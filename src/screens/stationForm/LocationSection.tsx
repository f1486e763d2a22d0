import { useMutation } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { LocationResult } from '../../platform/location';
import { usePlatform } from '../../platform/PlatformContext';
import {
  formatCoordinate,
  parseCoordinatePair,
  parseCoordinates,
  type Coordinates,
} from './coordinates';
import { FormSection } from './FormSection';
import { fieldStyles, NumberField } from './NumberField';
import { PinMap } from './PinMap';
import { TimeZoneField } from './TimeZoneField';
import type { StationFormState } from './useStationForm';

export function LocationSection({
  form,
  isEditing,
}: {
  form: StationFormState;
  isEditing: boolean;
}) {
  const { t } = useTranslation();
  const { location } = usePlatform();
  const [latText, lonText] = useWatch({ control: form.control, name: ['lat', 'lon'] });
  const pin = parseCoordinates(latText, lonText);
  const gps = useMutation({
    mutationFn: () => location.getCurrentPosition(),
    networkMode: 'always',
  });

  function setCoordinates({ lat, lon }: Coordinates) {
    form.setValue('lat', formatCoordinate(lat), { shouldDirty: true, shouldValidate: true });
    form.setValue('lon', formatCoordinate(lon), { shouldDirty: true, shouldValidate: true });
  }

  function requestPosition() {
    gps.mutate(undefined, {
      onSuccess: result => result.status === 'located' && setCoordinates(result.position),
    });
  }

  // A manual change detaches the pending GPS request, so that a late fix cannot overwrite it.
  function handlePinMove(coordinates: Coordinates) {
    gps.reset();
    setCoordinates(coordinates);
  }

  function handleCoordinateText(previousText: string, text: string) {
    gps.reset();
    // A pair that is typed one character at a time would be split at its first decimal.
    const isPasted = Math.abs(text.length - previousText.length) > 1;
    const pair = isPasted ? parseCoordinatePair(text) : null;
    if (pair) setCoordinates(pair);
  }

  return (
    <FormSection title={t('stationForm.location.title')} hint={t('stationForm.location.hint')}>
      <PinMap pin={pin} onPinMove={handlePinMove} />
      <Button
        variant="outline"
        icon="location-crosshairs"
        label={t('stationForm.location.useGps')}
        loading={gps.isPending}
        onPress={requestPosition}
      />
      {gps.data && <LocationNotice result={gps.data} />}
      <View style={fieldStyles.row}>
        <NumberField
          form={form}
          name="lat"
          label={t('stationForm.location.lat')}
          unit="°"
          signed
          inRow
          onChangeText={text => handleCoordinateText(latText, text)}
        />
        <NumberField
          form={form}
          name="lon"
          label={t('stationForm.location.lon')}
          unit="°"
          signed
          inRow
          onChangeText={text => handleCoordinateText(lonText, text)}
        />
      </View>
      <TimeZoneField form={form} pin={pin} isEditing={isEditing} />
    </FormSection>
  );
}

function LocationNotice({ result }: { result: LocationResult }) {
  const { t } = useTranslation();
  if (result.status !== 'located')
    return <Notice message={t(`stationForm.location.${result.status}`)} />;
  const accuracyM = Math.ceil(result.position.accuracyM);
  return <Notice tone="success" message={t('stationForm.location.located', { accuracyM })} />;
}
