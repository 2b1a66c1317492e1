import type { Translation } from '../translation';

export const contact: Translation<'contact'> = {};
