import type { registration as english } from '../en/registration';
import type { Translation } from '../translation';

export const registration: Translation<typeof english> = {};
