import type { stationForm as english } from '../en/stationForm';
import type { Translation } from '../translation';

export const stationForm: Translation<typeof english> = {};
