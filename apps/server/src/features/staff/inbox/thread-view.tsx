import { randomUUID } from 'node:crypto';
import type { VNode } from 'preact';
import { buildUrl, PATHS } from '../paths';
import { BackLink, LIVE_SWAP_ATTRIBUTES, MessageBubble } from '../ui/elements';
import { FormAlert, TextField } from '../ui/forms';
import { useTexts } from '../ui/page-context';
import { Timestamp } from '../ui/time';
import type { UserDetails } from '../users/user-details';
import { USER_TEXTS, UserProfile } from '../users/user-profile';
import { LastAnswer, type ListQuery } from './inbox-page';
import { INBOX_TEXTS } from './texts';
import type { Thread } from './tickets';

interface ThreadViewProps extends Thread {
  user: UserDetails;
  listQuery: ListQuery;
  isLatestPage: boolean;
}

function ThreadHeader({ ticket, messages, listQuery, isLatestPage }: ThreadViewProps): VNode {
  const texts = useTexts(INBOX_TEXTS);
  const actionUrl = buildUrl(`${PATHS.inbox}/${ticket.user_id}/status`, listQuery);
  return (
    <header id="thread-header" class="row" data-live>
      <BackLink href={buildUrl(PATHS.inbox, listQuery)} />
      <div class="grow">
        <h2 class="truncated">{ticket.name}</h2>
        <LastAnswer ticket={ticket} />
      </div>
      {isLatestPage && (
        <form
          method="post"
          action={actionUrl}
          hx-post={actionUrl}
          {...LIVE_SWAP_ATTRIBUTES}
          hx-select-oob={`${LIVE_SWAP_ATTRIBUTES['hx-select-oob']},#thread-alert`}
          hx-sync="body:replace"
        >
          <input type="hidden" name="is_open" value={String(!ticket.is_open)} />
          <input type="hidden" name="seen_seq" value={messages.items.at(-1)?.seq} />
          <button class="button secondary">{ticket.is_open ? texts.close : texts.reopen}</button>
        </form>
      )}
    </header>
  );
}

function MessageLog({ ticket, messages, listQuery, isLatestPage }: ThreadViewProps): VNode {
  const texts = useTexts(INBOX_TEXTS);
  const path = `${PATHS.inbox}/${ticket.user_id}`;
  return (
    <div
      id="message-log"
      class="thread-scroller"
      role="log"
      aria-label={texts.messages}
      tabIndex={0}
      data-live
    >
      <div class="stack">
        {messages.next_cursor && (
          <a
            class="button quiet"
            href={buildUrl(path, { ...listQuery, before_seq: messages.next_cursor })}
          >
            {texts.earlierMessages}
          </a>
        )}
        <ol class="messages">
          {messages.items.map(({ seq, text, sender_role, staff_name, created_at }) => (
            <MessageBubble seq={seq} text={text} isOutgoing={sender_role === 'support'}>
              <Timestamp value={created_at} />
              {staff_name &&
                ` · ${staff_name} · ${seq <= ticket.user_read_seq ? texts.read : texts.sent}`}
            </MessageBubble>
          ))}
        </ol>
        {!isLatestPage && (
          <a class="button quiet" href={buildUrl(path, listQuery)}>
            {texts.latestMessages}
          </a>
        )}
      </div>
    </div>
  );
}

export function ThreadView(props: ThreadViewProps): VNode {
  const texts = useTexts(INBOX_TEXTS);
  const { languages, openAccount } = useTexts(USER_TEXTS);
  const { user, listQuery } = props;
  return (
    <>
      <section class="thread" aria-label={user.name}>
        <ThreadHeader {...props} />
        <MessageLog {...props} />
        <form
          class="stack composer"
          method="post"
          action={buildUrl(`${PATHS.inbox}/${user.id}/reply`, listQuery)}
        >
          <div id="thread-alert">
            <FormAlert />
          </div>
          <input type="hidden" name="client_id" value={randomUUID()} />
          <TextField
            name="text"
            label={texts.reply}
            hint={texts.userLanguage(languages[user.locale])}
            isMultiline
          />
          <button class="button">{texts.send}</button>
        </form>
      </section>
      <aside id="user-panel" class="stack user-panel" data-live>
        <UserProfile user={user} />
        <a class="button secondary" href={`${PATHS.users}/${user.id}`}>
          {openAccount}
        </a>
      </aside>
    </>
  );
}
