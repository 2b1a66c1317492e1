import type { Translation } from '../translation';

export const saved: Translation<'saved'> = {};
