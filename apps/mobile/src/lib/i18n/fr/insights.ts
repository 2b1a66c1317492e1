import type { Translation } from '../translation';

export const insights: Translation<'insights'> = {};
