import type { Endpoint } from './endpoint';

export const insightEndpoints = {} as const satisfies Record<string, Endpoint>;
