import type { SelectionOption } from '../../components/SelectionSheet';
import type { Language } from '../../i18n/i18n';
import countries from './countryData.json';

const FALLBACK_REGIONS: Record<Language, string> = { en: 'US', zh: 'CN' };

export function findCountry(region: string) {
  return countries.find(country => country.region === region);
}

/** The region subtag of a locale such as `zh-Hans-CN`. */
export function getDefaultRegion(locale: string, language: Language): string {
  return locale.split('-').find(subtag => findCountry(subtag)) ?? FALLBACK_REGIONS[language];
}

/** Sorted by name, with `firstRegion` on top. */
export function getCountryOptions(
  language: Language,
  firstRegion: string,
): SelectionOption<string>[] {
  const collator = new Intl.Collator(language);
  return countries
    .map(country => ({
      value: country.region,
      label: country[language],
      description: `+${country.callingCode}`,
    }))
    .sort(
      (first, second) =>
        Number(second.value === firstRegion) - Number(first.value === firstRegion) ||
        collator.compare(first.label, second.label),
    );
}
