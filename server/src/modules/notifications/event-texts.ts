import type { EventCode } from '../events/event-codes.js';
import type { Event } from '../events/schemas.js';
import { alarmTexts } from './event-texts/alarm-texts.js';
import type { EventTextMap } from './event-texts/event-text-map.js';
import { GATEWAY_PROGRAM_TEXTS, gatewayTexts } from './event-texts/gateway-texts.js';
import { restoreTexts } from './event-texts/restore-texts.js';
import { scheduleTexts } from './event-texts/schedule-texts.js';
import { modeTexts } from './event-texts/mode-texts.js';
import { temperatureTexts } from './event-texts/temperature-texts.js';
import { weatherTexts } from './event-texts/weather-texts.js';
import type { LocalizedText } from './localized-text.js';

/** Each feature that records a warning or critical event lists its texts here. */
const TEXTS_BY_CODE: EventTextMap = {
  ...alarmTexts,
  ...gatewayTexts,
  ...scheduleTexts,
  ...modeTexts,
  ...weatherTexts,
  ...temperatureTexts,
  ...restoreTexts,
};

export function getEventTitle({ stationName, unitName }: Event): string {
  return unitName === null ? stationName : `${stationName} · ${unitName}`;
}

/** A controller's own event keeps its text, also when its code equals a built-in one. */
export function getEventText({ source, code, parameters, text }: Event): LocalizedText {
  const isDeviceEvent = source === 'device' && Object.keys(parameters).length === 0;
  const localizedText = isDeviceEvent
    ? GATEWAY_PROGRAM_TEXTS.get(code)
    : TEXTS_BY_CODE[code as EventCode]?.(parameters as never);
  return localizedText ?? { en: text, zh: text };
}
