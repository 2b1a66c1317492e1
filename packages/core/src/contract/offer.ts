import type { Endpoint } from './endpoint';

export const offerEndpoints = {} as const satisfies Record<string, Endpoint>;
