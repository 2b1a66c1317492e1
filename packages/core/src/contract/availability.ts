import type { Endpoint } from './endpoint';

export const availabilityEndpoints = {} as const satisfies Record<string, Endpoint>;
