import type { components as english } from '../en/components';
import type { Translation } from '../translation';

export const components: Translation<typeof english> = {};
