import type { Endpoint } from './endpoint';

export const deviceEndpoints = {} as const satisfies Record<string, Endpoint>;
