// Hermes cannot localize time zone names, so the picker reads Node's CLDR names from a file.
import { writeFileSync } from 'node:fs';
import timeZones from '@vvo/tzdb/raw-time-zones.json';

function getChineseName(timeZone: string) {
  const format = new Intl.DateTimeFormat('zh-Hans', { timeZone, timeZoneName: 'longGeneric' });
  return format.formatToParts().find(part => part.type === 'timeZoneName')?.value;
}

const names = Object.fromEntries(timeZones.map(({ name }) => [name, getChineseName(name)]));

writeFileSync('src/screens/stationForm/chineseTimeZoneNames.json', JSON.stringify(names));
