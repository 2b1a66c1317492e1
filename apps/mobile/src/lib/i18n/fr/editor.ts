import type { Translation } from '../translation';

export const editor: Translation<'editor'> = {};
