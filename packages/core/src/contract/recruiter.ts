import type { Endpoint } from './endpoint';

export const recruiterEndpoints = {} as const satisfies Record<string, Endpoint>;
