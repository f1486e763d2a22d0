import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fetchTimeZone } from '../../api/stations';
import { SelectField } from '../../components/SelectField';
import { SelectionSheet } from '../../components/SelectionSheet';
import { getLanguage } from '../../i18n/i18n';
import type { Coordinates } from './coordinates';
import { formatTimeZoneName, listTimeZoneOptions } from './timeZoneOptions';
import type { StationFormState } from './useStationForm';

interface TimeZoneFieldProps {
  form: StationFormState;
  pin: Coordinates | null;
  isEditing: boolean;
}

/**
 * The zone at the pin is only displayed; the form value stays empty until the user picks one. The
 * server then derives it from the saved coordinates, so a slow lookup cannot save a stale zone.
 */
export function TimeZoneField({ form, pin, isEditing }: TimeZoneFieldProps) {
  const { t } = useTranslation();
  const language = getLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const { field } = useController({ control: form.control, name: 'timeZone' });
  const lookup = useQuery({
    queryKey: ['timeZone', pin],
    queryFn: pin && field.value === '' ? () => fetchTimeZone(pin.lat, pin.lon) : skipToken,
    gcTime: 0,
  });
  const timeZone = field.value || (lookup.data ?? '');
  const options = useMemo(() => listTimeZoneOptions(language, timeZone), [language, timeZone]);

  return (
    <>
      <SelectField
        label={t('stationForm.timeZone.label')}
        value={formatTimeZoneName(language, timeZone)}
        placeholder={t('stationForm.timeZone.automatic')}
        hint={t(isEditing ? 'stationForm.timeZone.editHint' : 'stationForm.timeZone.addHint')}
        onPress={() => setIsOpen(true)}
      />
      <SelectionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('stationForm.timeZone.label')}
        options={options}
        value={timeZone}
        onSelect={field.onChange}
      />
    </>
  );
}
