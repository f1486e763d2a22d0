import type { TFunction } from 'i18next';
import Joi from 'joi';
import type { Schemas } from '../../api/types';

const MAX_TITLE_LENGTH = 120;
const MAX_BODY_LENGTH = 10_000;

export function createNewsSchema(t: TFunction) {
  const createTextField = (limit: number) =>
    Joi.string()
      .trim()
      .messages({ 'string.empty': t('common.validation.required') })
      .custom((text: string, helpers) => {
        const { length } = [...text];
        if (length <= limit) return text;
        return helpers.message({ custom: t('news.editor.tooLong', { length, limit }) });
      });
  return Joi.object<Schemas['NewsContent']>({
    // A pasted title can hold tabs and line breaks.
    title: createTextField(MAX_TITLE_LENGTH).replace(/[\t\r\n]+/g, ' '),
    body: createTextField(MAX_BODY_LENGTH),
  });
}
