import Joi from 'joi';
import { i18n } from '../i18n/i18n';

export const MAX_NOTE_LENGTH = 4000;

/** Counts code points, because Hermes has no `Intl.Segmenter`. The server's count is never higher. */
export const isNoteTooLong = (note: string) => [...note.trim()].length > MAX_NOTE_LENGTH;

export function createNoteField({ isRequired = false } = {}) {
  const field = Joi.string()
    .trim()
    .messages({ 'string.empty': i18n.t('common.validation.required') })
    .custom((note: string, helpers) =>
      isNoteTooLong(note)
        ? helpers.message({ custom: i18n.t('orders.noteTooLong', { limit: MAX_NOTE_LENGTH }) })
        : note,
    );
  return isRequired ? field : field.allow('');
}
