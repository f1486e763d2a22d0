import Joi from 'joi';
import { i18n } from '../i18n/i18n';

export const createRequiredTextField = () =>
  Joi.string()
    .trim()
    .messages({ 'string.empty': i18n.t('common.validation.required') });
