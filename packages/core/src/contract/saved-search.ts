import type { Endpoint } from './endpoint';

export const savedSearchEndpoints = {} as const satisfies Record<string, Endpoint>;
