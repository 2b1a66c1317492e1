import type { Endpoint } from './endpoint';

export const reportEndpoints = {} as const satisfies Record<string, Endpoint>;
