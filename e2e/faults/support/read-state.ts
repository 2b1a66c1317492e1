import type { Message } from '@onhand/core/contract/chat';
import type { List } from '@onhand/core/contract/endpoint';
import { type ApiClient, createApiClient } from '../../support/api-client';
import { STACK_PATH, type UserPair } from './user-pair';

/** `getPath` receives null for the first page. */
async function listAllItems<Item>(client: ApiClient, getPath: (cursor: string | null) => string) {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: List<Item> = await client.get(getPath(cursor));
    items.push(...page.items);
    cursor = page.next_cursor;
  } while (cursor);
  return items;
}

export function readThread(origin: string, { seeker, messagesPath }: UserPair) {
  const client = createApiClient(origin, seeker.token);
  return listAllItems<Message>(client, (cursor) => `${messagesPath}?after_seq=${cursor ?? 0}`);
}

/** Reads the photo that the seeker's CV names, as base64. */
export async function readPhoto(origin: string, { seeker }: UserPair) {
  const cv = await createApiClient(origin, seeker.token).get<{ photo_url: string }>('/me/cv');
  const response = await fetch(`${origin}${cv.photo_url}`);
  const content = Buffer.from(await response.arrayBuffer()).toString('base64');
  return { url: cv.photo_url, status: response.status, content };
}

export async function readVisibleState(origin: string, pairs: UserPair[]) {
  return {
    stack: await listAllItems(createApiClient(origin), (cursor) =>
      cursor ? `${STACK_PATH}&cursor=${cursor}` : STACK_PATH,
    ),
    threads: await Promise.all(pairs.map((pair) => readThread(origin, pair))),
    photos: await Promise.all(pairs.map((pair) => readPhoto(origin, pair))),
  };
}
