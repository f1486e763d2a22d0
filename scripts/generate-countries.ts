// Hermes has no Intl.DisplayNames, so the country picker reads Node's CLDR names from a file.
import { writeFileSync } from 'node:fs';
import { getCountries, getCountryCallingCode } from 'libphonenumber-js';

const englishNames = new Intl.DisplayNames('en', { type: 'region' });
const chineseNames = new Intl.DisplayNames('zh-Hans', { type: 'region' });

const countries = getCountries().map(region => ({
  region,
  callingCode: getCountryCallingCode(region),
  en: englishNames.of(region),
  zh: chineseNames.of(region),
}));

writeFileSync('src/screens/signIn/countryData.json', JSON.stringify(countries));
