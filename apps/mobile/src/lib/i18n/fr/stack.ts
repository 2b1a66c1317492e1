import type { Translation } from '../translation';

export const stack: Translation<'stack'> = {};
