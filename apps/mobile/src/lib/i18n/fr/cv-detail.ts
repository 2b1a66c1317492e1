import type { Translation } from '../translation';

export const cvDetail: Translation<'cvDetail'> = {};
