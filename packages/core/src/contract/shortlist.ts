import type { Endpoint } from './endpoint';

export const shortlistEndpoints = {} as const satisfies Record<string, Endpoint>;
