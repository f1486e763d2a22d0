import { getLocalDate, getLocalTime } from '../../time/time-zones.js';
import type { User } from '../auth/tables.js';
import type { Event } from '../events/schemas.js';
import { getEventText, getEventTitle } from './event-texts.js';
import { truncateText } from './localized-text.js';

const MAX_LISTED_ALARM_COUNT = 3;
const MAX_ALARM_TEXT_LENGTH = 120;

const PHRASES = {
  en: {
    formatHeading: (count: number) =>
      count === 1 ? 'Headrace critical alarm' : `Headrace: ${count} critical alarms`,
    formatRemainder: (count: number) => `And ${count} more.`,
    cleared: ' (cleared since)',
    instruction: 'Open Headrace to acknowledge.',
    limitNotice: 'This is the 10th message within an hour. Further alarms follow in a summary.',
  },
  zh: {
    formatHeading: (count: number) =>
      count === 1 ? '【Headrace】严重告警' : `【Headrace】${count} 条严重告警`,
    formatRemainder: (count: number) => `另有 ${count} 条。`,
    cleared: '（已恢复）',
    instruction: '请打开 Headrace 确认。',
    limitNotice: '一小时内已发送 10 条消息，之后的告警将汇总发送。',
  },
};

/** Lists active alarms first, then the newest. Times are in the user's zone. */
export function createEscalationMessage(
  alarms: Event[],
  { language, timeZone }: User,
  reachesHourlyLimit: boolean,
): { subject: string; text: string } {
  const phrases = PHRASES[language];
  const listedAlarms = alarms
    .toSorted((a, b) => Number(b.active) - Number(a.active) || b.ts.localeCompare(a.ts))
    .slice(0, MAX_LISTED_ALARM_COUNT);

  function describeAlarm(alarm: Event): string {
    const ts = Date.parse(alarm.ts);
    const time = `${getLocalDate(ts, timeZone)} ${getLocalTime(ts, timeZone)}`;
    const text = truncateText(getEventText(alarm)[language], MAX_ALARM_TEXT_LENGTH);
    const line = `${time} ${getEventTitle(alarm)}: ${text}${alarm.active ? '' : phrases.cleared}`;
    return line.replace(/\s+/g, ' ');
  }

  const heading = phrases.formatHeading(alarms.length);
  const lines = [heading, ...listedAlarms.map(describeAlarm)];
  if (alarms.length > listedAlarms.length) {
    lines.push(phrases.formatRemainder(alarms.length - listedAlarms.length));
  }
  lines.push(phrases.instruction);
  if (reachesHourlyLimit) lines.push(phrases.limitNotice);
  const stationNames = new Set(listedAlarms.map(alarm => alarm.stationName));
  return { subject: `${heading} · ${[...stationNames].join(', ')}`, text: lines.join('\n') };
}
