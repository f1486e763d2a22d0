import Joi from 'joi';
import { i18n } from '../i18n/i18n';
import { parseNumberInput } from './numberInput';

interface NumberFieldOptions {
  min?: number;
  max?: number;
  greaterThan?: number;
  integer?: boolean;
  /** An empty optional field yields null. */
  optional?: boolean;
}

function findRangeError(value: number, options: NumberFieldOptions): string | undefined {
  const { min = -Infinity, max = Infinity, greaterThan = -Infinity, integer } = options;
  if (value <= greaterThan) return i18n.t('common.validation.greaterThan', { limit: greaterThan });
  if (value < min) return i18n.t('common.validation.minimum', { limit: min });
  if (value > max) return i18n.t('common.validation.maximum', { limit: max });
  if (integer && !Number.isInteger(value)) return i18n.t('common.validation.integer');
  return undefined;
}

/** A joi schema that converts a text field's string to a number, with translated errors. */
export function createNumberField(options: NumberFieldOptions = {}): Joi.AnySchema<number | null> {
  return Joi.any<number | null>().custom((input: unknown, helpers) => {
    const text = String(input ?? '').trim();
    if (text === '') {
      return options.optional
        ? null
        : helpers.message({ custom: i18n.t('common.validation.required') });
    }
    const value = parseNumberInput(text);
    const isNumber = value !== null && Number.isFinite(value);
    const error = isNumber ? findRangeError(value, options) : i18n.t('common.validation.number');
    return error ? helpers.message({ custom: error }) : value;
  });
}
