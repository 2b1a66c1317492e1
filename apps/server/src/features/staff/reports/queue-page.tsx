import { cursorSchema, type List } from '@onhand/core/contract/endpoint';
import { uuidSchema } from '@onhand/core/validation/primitives';
import { Building2, CalendarClock, FileUser, Flag, MessagesSquare } from 'lucide';
import type { VNode } from 'preact';
import * as z from 'zod';
import type { CompleteRow } from '../../../db/bulk';
import { loadKeysetPage } from '../../../db/keyset-page';
import { definePage } from '../http/staff-route';
import { PATHS } from '../paths';
import { EmptyState, NextPageLink, StatusTabs } from '../ui/elements';
import { IconTile, ListCard, ListLink } from '../ui/list';
import { useTexts } from '../ui/page-context';
import { SectionPage } from '../ui/shell';
import { REPORT_TEXTS } from './texts';

const KIND_ICONS = {
  cv: FileUser,
  business: Building2,
  thread: MessagesSquare,
  offer: CalendarClock,
};
/** Leaves out `content`, because reading a thread must be audited. */
const SUMMARY_COLUMNS = ['id', 'kind', 'reason', 'author_name', 'outcome', 'created_at'] as const;

interface QueueProps {
  status: 'open' | 'resolved';
  reports: List<Pick<CompleteRow<'reports'>, (typeof SUMMARY_COLUMNS)[number]>>;
}

function ReportQueue({ status, reports }: QueueProps): VNode {
  const texts = useTexts(REPORT_TEXTS);
  return (
    <SectionPage section="reports">
      <StatusTabs path={PATHS.reports} labels={texts.statuses} selectedStatus={status} />
      <ListCard emptyState={<EmptyState icon={Flag} {...texts.emptyStates[status]} />}>
        {reports.items.map((report) => (
          <ListLink
            href={`${PATHS.reports}/${report.id}`}
            picture={<IconTile node={KIND_ICONS[report.kind]} />}
            title={report.author_name || texts.deletedAccount}
            subtitle={`${texts.kinds[report.kind]} · ${texts.reasons[report.reason]}`}
            time={report.created_at}
            tag={report.outcome && texts.outcomes[report.outcome]}
          />
        ))}
      </ListCard>
      <NextPageLink path={PATHS.reports} status={status} cursor={reports.next_cursor} />
    </SectionPage>
  );
}

export const reportQueuePage = definePage({
  path: PATHS.reports,
  role: 'agent',
  inputSchema: z.object({
    status: z.enum(['open', 'resolved']).default('open'),
    cursor: cursorSchema.optional(),
  }),
  async render({ db }, { status, cursor }) {
    const isOpen = status === 'open';
    const query = db
      .selectFrom('reports')
      .select(SUMMARY_COLUMNS)
      .where('outcome', isOpen ? 'is' : 'is not', null);
    const direction = isOpen ? 'asc' : 'desc';
    const reports = await loadKeysetPage(query, { idSchema: uuidSchema, direction, cursor });
    return <ReportQueue status={status} reports={reports} />;
  },
});
