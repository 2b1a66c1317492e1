import type { List } from '@onhand/core/contract/endpoint';
import { Inbox, MessagesSquare } from 'lucide';
import type { ComponentChildren, VNode } from 'preact';
import { getPhotoUrl } from '../../candidates/candidate';
import { buildUrl, PATHS } from '../paths';
import { Avatar, EmptyState, LIVE_SWAP_ATTRIBUTES, NextPageLink, StatusTabs } from '../ui/elements';
import { useTexts } from '../ui/page-context';
import { Shell } from '../ui/shell';
import { Timestamp } from '../ui/time';
import { INBOX_TEXTS } from './texts';
import type { Ticket } from './tickets';

/** The list's tab and page, which every link and form of the inbox carries along. */
export type ListQuery = { status: 'open' | 'closed'; cursor?: string };

interface TicketListProps {
  tickets: List<Ticket>;
  listQuery: ListQuery;
  selectedUserId?: string;
}

interface InboxPageProps extends TicketListProps {
  /** The address of this page, fetched again at each frame from the socket. */
  url: string;
  /** The selected conversation. */
  children?: ComponentChildren;
}

export function LastAnswer({ ticket }: { ticket: Ticket }): VNode {
  const texts = useTexts(INBOX_TEXTS);
  const name = ticket.last_staff_name;
  return <p class="caption truncated">{name ? texts.answeredBy(name) : texts.unanswered}</p>;
}

function TicketSummary({ ticket }: { ticket: Ticket }): VNode {
  const texts = useTexts(INBOX_TEXTS);
  return (
    <div class="grow">
      <div class="row">
        <strong class="grow truncated">{ticket.name}</strong>
        <span class="caption">
          <Timestamp value={ticket.last_message_at} />
        </span>
      </div>
      <div class="row">
        <p class="grow small truncated">{ticket.last_text}</p>
        {ticket.unread_count > 0 && (
          <span class="count" role="img" aria-label={texts.unreadCount(ticket.unread_count)}>
            {ticket.unread_count}
          </span>
        )}
      </div>
      <LastAnswer ticket={ticket} />
    </div>
  );
}

function TicketList({ tickets, listQuery, selectedUserId }: TicketListProps): VNode {
  const texts = useTexts(INBOX_TEXTS);
  const { status } = listQuery;
  return (
    <section id="tickets" class="tickets" aria-label={texts.title} data-live>
      <header class="stack">
        <h1>{texts.title}</h1>
        <StatusTabs path={PATHS.inbox} labels={texts.statuses} selectedStatus={status} />
      </header>
      {tickets.items.length === 0 && <EmptyState icon={Inbox} {...texts.emptyStates[status]} />}
      <ul class="list">
        {tickets.items.map((ticket) => (
          <li id={ticket.conversation_id}>
            <a
              class="list-item"
              href={buildUrl(`${PATHS.inbox}/${ticket.user_id}`, listQuery)}
              aria-current={ticket.user_id === selectedUserId ? true : undefined}
            >
              <Avatar name={ticket.name} photoUrl={getPhotoUrl(ticket.photo_id, 'thumbnail')} />
              <TicketSummary ticket={ticket} />
            </a>
          </li>
        ))}
      </ul>
      <NextPageLink path={PATHS.inbox} status={status} cursor={tickets.next_cursor} />
    </section>
  );
}

export function InboxPage({ url, children, ...listProps }: InboxPageProps): VNode {
  const texts = useTexts(INBOX_TEXTS);
  return (
    <Shell section="inbox">
      <main id="content" class="inbox">
        <TicketList {...listProps} />
        {children ?? <EmptyState icon={MessagesSquare} {...texts.noSelection} />}
      </main>
      <div
        hidden
        hx-get={url}
        hx-trigger="htmx:ws:after:message:incoming throttle:300ms"
        {...LIVE_SWAP_ATTRIBUTES}
      >
        <div hx-ws:connect={PATHS.events} />
      </div>
    </Shell>
  );
}
