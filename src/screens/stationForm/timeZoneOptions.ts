import timeZones from '@vvo/tzdb/raw-time-zones.json';
import type { SelectionOption } from '../../components/SelectionSheet';
import { i18n, type Language } from '../../i18n/i18n';
import { findCountry } from '../signIn/countries';
import chineseNames from './chineseTimeZoneNames.json';

// People in China know their zones by these names.
const LABEL_KEYS: Record<string, 'chinaLabel' | 'xinjiangLabel'> = {
  'Asia/Shanghai': 'chinaLabel',
  'Asia/Urumqi': 'xinjiangLabel',
};

const CHINESE_NAMES: Record<string, string> = chineseNames;
const SORTED_TIME_ZONES = [...timeZones].sort((first, second) =>
  first.name < second.name ? -1 : 1,
);

export function formatTimeZoneName(language: Language, name: string): string {
  const labelKey = LABEL_KEYS[name];
  const readableName = name.replace(/_/g, ' ');
  const standardName = language === 'zh' ? CHINESE_NAMES[name] : undefined;
  const label = labelKey
    ? i18n.t(`stationForm.timeZone.${labelKey}`, { lng: language })
    : standardName;
  return label ? `${label} (${readableName})` : readableName;
}

/** The selected zone comes first, even when it is an alias that the list lacks. */
export function listTimeZoneOptions(
  language: Language,
  selectedName: string,
): SelectionOption<string>[] {
  const options = SORTED_TIME_ZONES.map(zone => ({
    value: zone.name,
    label: formatTimeZoneName(language, zone.name),
    description: `${findCountry(zone.countryCode)?.[language] ?? zone.countryName} · ${zone.mainCities.join(', ')}`,
  }));
  if (selectedName === '') return options;
  const selectedOption = options.find(({ value }) => value === selectedName) ?? {
    value: selectedName,
    label: formatTimeZoneName(language, selectedName),
  };
  return [selectedOption, ...options.filter(option => option !== selectedOption)];
}
