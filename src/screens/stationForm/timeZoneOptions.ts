import timeZones from '@vvo/tzdb/raw-time-zones.json';
import type { TFunction } from 'i18next';
import type { SelectionOption } from '../../components/SelectionSheet';

// Hermes cannot localize zone names, and people in China know their zones by these names.
const LABEL_KEYS: Record<string, 'chinaLabel' | 'xinjiangLabel'> = {
  'Asia/Shanghai': 'chinaLabel',
  'Asia/Urumqi': 'xinjiangLabel',
};

const SORTED_TIME_ZONES = [...timeZones].sort((first, second) =>
  first.name < second.name ? -1 : 1,
);

export function formatTimeZoneName(t: TFunction, name: string): string {
  const labelKey = LABEL_KEYS[name];
  const readableName = name.replace(/_/g, ' ');
  return labelKey ? `${t(`stationForm.timeZone.${labelKey}`)} (${readableName})` : readableName;
}

/** The selected zone comes first, even when it is an alias that the list lacks. */
export function listTimeZoneOptions(t: TFunction, selectedName: string): SelectionOption<string>[] {
  const options = SORTED_TIME_ZONES.map(zone => ({
    value: zone.name,
    label: formatTimeZoneName(t, zone.name),
    description: `${zone.countryName} · ${zone.mainCities.join(', ')}`,
  }));
  if (selectedName === '') return options;
  const selectedOption = options.find(({ value }) => value === selectedName) ?? {
    value: selectedName,
    label: formatTimeZoneName(t, selectedName),
  };
  return [selectedOption, ...options.filter(option => option !== selectedOption)];
}
