import type { Event } from '../events/schemas.js';
import { gatewayTexts } from './event-texts/gateway-texts.js';
import type { LocalizedText } from './localized-text.js';

/** Each feature that records a warning or critical event lists its texts here. */
const TEXTS_BY_CODE = new Map(
  Object.entries({
    ...gatewayTexts,
  }),
);

export function getEventTitle({ stationName, unitName }: Event): string {
  return unitName === null ? stationName : `${stationName} · ${unitName}`;
}

/** An unknown code, such as a controller's own, keeps the event's text. */
export function getEventText({ code, parameters, text }: Event): LocalizedText {
  return TEXTS_BY_CODE.get(code)?.(parameters) ?? { en: text, zh: text };
}
