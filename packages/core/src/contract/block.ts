import type { Endpoint } from './endpoint';

export const blockEndpoints = {} as const satisfies Record<string, Endpoint>;
