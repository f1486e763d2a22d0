import type { EventCode, EventParametersByCode } from '../../events/event-codes.js';
import type { LocalizedText } from '../localized-text.js';

/** Per event code, one sentence. The notification's title already names the station and unit. */
export type EventTextMap = {
  [Code in EventCode]?: (parameters: EventParametersByCode[Code]) => LocalizedText;
};
