import type { Translation } from '../translation';

export const catalog: Translation<'catalog'> = {};
