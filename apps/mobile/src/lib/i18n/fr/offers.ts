import type { Translation } from '../translation';

export const offers: Translation<'offers'> = {};
