import type { Endpoint } from './endpoint';

export const cvDocumentEndpoints = {} as const satisfies Record<string, Endpoint>;
