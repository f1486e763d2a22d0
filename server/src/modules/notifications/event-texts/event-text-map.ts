import type { EventParameters } from '../../events/tables.js';
import type { LocalizedText } from '../localized-text.js';

/** Per event code, one sentence. The notification's title already names the station and unit. */
export type EventTextMap = Record<string, (parameters: EventParameters) => LocalizedText>;
