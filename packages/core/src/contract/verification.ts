import type { Endpoint } from './endpoint';

export const verificationEndpoints = {} as const satisfies Record<string, Endpoint>;
