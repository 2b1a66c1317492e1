import type { Translation } from '../translation';

export const documents: Translation<'documents'> = {};
