import type { unit as english } from '../en/unit';
import type { Translation } from '../translation';

export const unit: Translation<typeof english> = {};
