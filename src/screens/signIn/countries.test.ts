import { getCountryOptions, getDefaultRegion } from './countries';

test.each([
  ['en-AU', 'en', 'AU'],
  ['zh-Hant-HK', 'zh', 'HK'],
  ['zh-Hans', 'zh', 'CN'],
  ['es-419', 'en', 'US'],
] as const)('locale %s with language %s defaults to region %s', (locale, language, expected) => {
  expect(getDefaultRegion(locale, language)).toBe(expected);
});

test('the selected country comes first, then the rest by name', () => {
  expect(getCountryOptions('en', 'CN').slice(0, 3)).toEqual([
    { value: 'CN', label: 'China', description: '+86' },
    { value: 'AF', label: 'Afghanistan', description: '+93' },
    { value: 'AX', label: 'Åland Islands', description: '+358' },
  ]);
});
