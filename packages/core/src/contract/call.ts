import type { Endpoint } from './endpoint';

export const callEndpoints = {} as const satisfies Record<string, Endpoint>;
