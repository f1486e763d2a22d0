import { convertToHalfWidth } from '../../format/numberInput';
import { i18n } from '../../i18n/i18n';

const SERIAL_LENGTH = 12;

/** Labels print a serial in groups, so spaces and hyphens are dropped. */
export function normalizeSerial(text: string): string {
  return convertToHalfWidth(text).replace(/[\s-]/g, '').toUpperCase();
}

/** `serial` is normalized. Returns the field error, or undefined when it is well-formed. */
export function findSerialError(serial: string): string | undefined {
  if (serial === '') return i18n.t('common.validation.required');
  if (/[^A-Z0-9]/.test(serial)) return i18n.t('stationForm.gateway.wrongCharacters');
  if (serial.length !== SERIAL_LENGTH)
    return i18n.t('stationForm.gateway.wrongLength', { length: serial.length });
  return undefined;
}
