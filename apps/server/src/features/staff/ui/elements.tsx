import { ArrowLeft, ChevronDown, type IconNode } from 'lucide';
import { type ComponentChildren, h, type VNode } from 'preact';
import { buildUrl } from '../paths';
import { defineTexts, useFormFailure, useTexts } from './page-context';

const TEXTS = defineTexts({
  en: { back: 'Back', nextPage: 'Next page' },
  fr: { back: 'Retour', nextPage: 'Page suivante' },
});

/** Makes an htmx request update only the `data-live` elements, so forms keep what was typed. */
export const LIVE_SWAP_ATTRIBUTES = {
  'hx-swap': 'none',
  'hx-select-oob': '[data-live]:outerMorph',
  // One queue for the page, so that an older response never replaces a newer one.
  'hx-sync': 'body:queue first',
};

export function Icon({ node, size = 20 }: { node: IconNode; size?: number }): VNode {
  return (
    <svg
      class="icon"
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke="currentColor"
      stroke-width="2"
      stroke-linecap="round"
      stroke-linejoin="round"
      aria-hidden="true"
    >
      {node.map(([tag, attributes]) => h(tag, attributes))}
    </svg>
  );
}

export function BackLink({ href }: { href: string }): VNode {
  return (
    <a class="button icon-only back-link" href={href} aria-label={useTexts(TEXTS).back}>
      <Icon node={ArrowLeft} size={24} />
    </a>
  );
}

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  isLarge?: boolean;
}

export function Avatar({ name, photoUrl, isLarge }: AvatarProps): VNode {
  const className = isLarge ? 'avatar large' : 'avatar';
  if (photoUrl) return <img class={className} src={photoUrl} alt="" />;
  const [initial = '?'] = name;
  return (
    <span class={className} aria-hidden="true">
      {initial.toUpperCase()}
    </span>
  );
}

export function EmptyState({
  icon,
  title,
  body,
}: {
  icon: IconNode;
  title: string;
  body: string;
}): VNode {
  return (
    <div class="empty-state">
      <Icon node={icon} size={28} />
      <h2>{title}</h2>
      <p class="muted">{body}</p>
    </div>
  );
}

/** Skips each entry whose value is empty. */
export function DescriptionList({
  entries,
}: {
  entries: [label: string, value: ComponentChildren][];
}): VNode {
  return (
    <dl class="description-list">
      {entries
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div>
            <dt>{label}</dt>
            <dd class="multiline">{value}</dd>
          </div>
        ))}
    </dl>
  );
}

interface StatusTabsProps {
  path: string;
  /** Keyed by the value of the `status` parameter. */
  labels: Record<string, string>;
  selectedStatus: string;
}

export function StatusTabs({ path, labels, selectedStatus }: StatusTabsProps): VNode {
  return (
    <div class="row wrap">
      {Object.entries(labels).map(([status, label]) => (
        <a
          class="chip"
          href={buildUrl(path, { status })}
          aria-current={status === selectedStatus ? true : undefined}
        >
          {label}
        </a>
      ))}
    </div>
  );
}

interface NextPageLinkProps {
  path: string;
  status?: string;
  cursor: string | null;
}

export function NextPageLink({ path, status, cursor }: NextPageLinkProps): VNode | null {
  const texts = useTexts(TEXTS);
  if (!cursor) return null;
  return (
    <div class="row pager">
      <a class="button secondary" rel="next" href={buildUrl(path, { status, cursor })}>
        {texts.nextPage}
      </a>
    </div>
  );
}

interface MessageBubbleProps {
  seq: number;
  text: string;
  isOutgoing: boolean;
  /** The caption under the bubble. */
  children: ComponentChildren;
}

export function MessageBubble({ seq, text, isOutgoing, children }: MessageBubbleProps): VNode {
  return (
    <li id={`message-${seq}`} class={isOutgoing ? 'message outgoing' : 'message'}>
      <p class="bubble multiline">{text}</p>
      <p class="caption">{children}</p>
    </li>
  );
}

/** Keeps an action that cannot be undone behind a first tap. */
export function Disclosure({
  label,
  children,
}: {
  label: string;
  children: ComponentChildren;
}): VNode {
  return (
    <details class="disclosure" open={useFormFailure() !== undefined}>
      <summary>
        {label}
        <Icon node={ChevronDown} />
      </summary>
      {children}
    </details>
  );
}
