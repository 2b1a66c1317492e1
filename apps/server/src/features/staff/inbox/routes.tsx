import { chatEndpoints } from '@onhand/core/contract/chat';
import { cursorSchema } from '@onhand/core/contract/endpoint';
import { uuidSchema } from '@onhand/core/validation/primitives';
import { createQueryNumberSchema } from '@onhand/core/validation/query';
import * as z from 'zod';
import { defineAction, definePage } from '../http/staff-route';
import { buildUrl, PATHS } from '../paths';
import { loadUserDetails } from '../users/user-details';
import { InboxPage } from './inbox-page';
import { ThreadView } from './thread-view';
import { listTickets, readThread, sendReply, setTicketStatus } from './tickets';

const seqSchema = createQueryNumberSchema(z.int32().min(0));
const listQuerySchema = z.object({
  status: z.enum(['open', 'closed']).default('open'),
  cursor: cursorSchema.optional(),
});
const threadInputSchema = listQuerySchema.extend({ user_id: uuidSchema });

const listPage = definePage({
  path: PATHS.inbox,
  role: 'agent',
  inputSchema: listQuerySchema,
  async render({ db }, listQuery) {
    const tickets = await listTickets(db, listQuery.status === 'open', listQuery.cursor);
    return (
      <InboxPage url={buildUrl(PATHS.inbox, listQuery)} tickets={tickets} listQuery={listQuery} />
    );
  },
});

const threadPage = definePage({
  path: `${PATHS.inbox}/:user_id`,
  role: 'agent',
  inputSchema: threadInputSchema.extend({ before_seq: seqSchema.optional() }),
  async render(context, { user_id, before_seq, ...listQuery }) {
    const thread = await readThread(context, user_id, before_seq);
    const user = await loadUserDetails(context.db, user_id);
    const tickets = await listTickets(context.db, listQuery.status === 'open', listQuery.cursor);
    const url = buildUrl(`${PATHS.inbox}/${user_id}`, { ...listQuery, before_seq });
    return (
      <InboxPage url={url} tickets={tickets} listQuery={listQuery} selectedUserId={user_id}>
        <ThreadView
          {...thread}
          user={user}
          listQuery={listQuery}
          isLatestPage={before_seq === undefined}
        />
      </InboxPage>
    );
  },
});

export const inboxRoutes = [
  listPage,
  threadPage,

  defineAction({
    path: `${threadPage.path}/reply`,
    role: 'agent',
    formPage: threadPage,
    inputSchema: threadInputSchema.extend(chatEndpoints.sendMessage.body.shape),
    async run(context, { user_id, client_id, text, ...listQuery }) {
      await sendReply(context, user_id, { client_id, text });
      return buildUrl(`${PATHS.inbox}/${user_id}`, listQuery);
    },
  }),

  defineAction({
    path: `${threadPage.path}/status`,
    role: 'agent',
    formPage: threadPage,
    inputSchema: threadInputSchema.extend({ is_open: z.stringbool(), seen_seq: seqSchema }),
    async run(context, { user_id, is_open, seen_seq, ...listQuery }) {
      await setTicketStatus(context, user_id, { isOpen: is_open, seenSeq: seen_seq });
      return buildUrl(`${PATHS.inbox}/${user_id}`, listQuery);
    },
  }),
];
