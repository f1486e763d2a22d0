import Joi from 'joi';
import { i18n } from '../i18n/i18n';

function findNameError(name: string, limit: number): string | undefined {
  if (name === '') return i18n.t('common.validation.required');
  if ([...name].length > limit) return i18n.t('common.validation.maxLength', { limit });
  return /\p{Cc}/u.test(name) ? i18n.t('common.validation.singleLine') : undefined;
}

/** A joi schema for one line of 1 to `maxLength` characters, with translated errors. */
export function createNameField(maxLength: number): Joi.AnySchema<string> {
  return Joi.any<string>().custom((text: string, helpers) => {
    const name = text.normalize('NFC').trim();
    const error = findNameError(name, maxLength);
    return error ? helpers.message({ custom: error }) : name;
  });
}
