import { matchesSearch } from '../../format/searchText';
import { listTimeZoneOptions } from './timeZoneOptions';

test.each([
  ['en', 'nepal', 'Asia/Kathmandu'],
  ['en', 'los angeles', 'America/Los_Angeles'],
  ['zh', '尼泊尔时间', 'Asia/Kathmandu'],
  ['zh', '法国', 'Europe/Paris'],
  ['zh', '北京', 'Asia/Shanghai'],
])('in %s, the search %j finds %s', (language, search, expected) => {
  const options = listTimeZoneOptions(language, '');
  const matches = options.filter(({ label, description }) =>
    matchesSearch(`${label} ${description}`, search),
  );
  expect(matches.map(option => option.value)).toContain(expected);
});

test.each(['Europe/Paris', 'Etc/GMT+5'])('lists the selected zone %s first and once', name => {
  const names = listTimeZoneOptions('en', name).map(option => option.value);
  expect(names.lastIndexOf(name)).toBe(0);
});
