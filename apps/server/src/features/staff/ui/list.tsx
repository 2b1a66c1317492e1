import type { IconNode } from 'lucide';
import type { VNode } from 'preact';
import { Icon } from './elements';
import { Timestamp } from './time';

export function ListCard({
  emptyState,
  children,
}: {
  emptyState: VNode;
  children: VNode[];
}): VNode {
  if (children.length === 0) return <div class="card">{emptyState}</div>;
  return (
    <ul class="card flush list">
      {children.map((item) => (
        <li>{item}</li>
      ))}
    </ul>
  );
}

export function IconTile({ node }: { node: IconNode }): VNode {
  return (
    <span class="avatar">
      <Icon node={node} />
    </span>
  );
}

interface ListLinkProps {
  href: string;
  picture: VNode;
  title: string;
  subtitle: string;
  time: Date;
  tag?: string | null;
}

export function ListLink({ href, picture, title, subtitle, time, tag }: ListLinkProps): VNode {
  return (
    <a class="list-item" href={href}>
      {picture}
      <div class="grow">
        <div class="row">
          <strong class="grow truncated">{title}</strong>
          <span class="caption">
            <Timestamp value={time} />
          </span>
        </div>
        <p class="small muted">
          {subtitle} {tag && <span class="tag neutral">{tag}</span>}
        </p>
      </div>
    </a>
  );
}
