import { LYON, WAITER } from './accounts';
import type { TestServer } from './test-server';

export const STACK_URL = `/stack?activity_id=${WAITER}&city_id=${LYON}`;

/** Lists the candidate ids on the first page of Waiter · Lyon. */
export async function listStackIds(server: TestServer, filterQuery = ''): Promise<string[]> {
  const { body } = await server.anonymous.get(`${STACK_URL}&${filterQuery}`);
  return body.items.map((card) => card.id);
}
