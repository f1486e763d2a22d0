import { en } from './en';
import { i18n } from './i18n';
import { zh } from './zh';

function listPlaceholdersByKey(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listPlaceholdersByKey(value, `${prefix}${key}.`);
    const placeholders = [...new Set(value.match(/{{.+?}}/g))].sort();
    return key.endsWith('_one') ? [] : [`${prefix}${key} ${placeholders}`];
  });
}

test('Chinese has the same keys and placeholders as English', () => {
  expect(listPlaceholdersByKey(zh).sort()).toEqual(listPlaceholdersByKey(en).sort());
});

test.each([
  ['en', 1, '1 day'],
  ['en', 2, '2 days'],
  ['zh', 1, '1 天'],
])('selects the %s plural form for %d', (lng, count, expected) => {
  expect(i18n.t('format.duration.days', { lng, count })).toBe(expected);
});
