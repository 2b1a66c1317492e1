import type { TestServer } from '../support/test-server';

/**
 * What `cases/<contract group>.ts` exports by default, keyed by endpoint name. A case creates a
 * resource, calls the endpoint as an unrelated user, and asserts that nothing leaked or changed.
 */
export type OtherUserCases = Record<string, (server: TestServer) => Promise<void>>;
