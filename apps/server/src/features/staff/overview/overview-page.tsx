import type { VNode } from 'preact';
import * as z from 'zod';
import type { CompleteRow } from '../../../db/bulk';
import type { Metric } from '../../../db/tables/staff';
import { listDailyMetrics } from '../../staff-metrics/daily-metrics';
import { getPastDate, OVERVIEW_DAY_COUNT } from '../../staff-metrics/dates';
import { type EmptySearch, listFrequentEmptySearches } from '../../staff-metrics/empty-searches';
import { definePage } from '../http/staff-route';
import { PATHS } from '../paths';
import { defineTexts, useLocale, useSession, useTexts } from '../ui/page-context';
import { SectionPage } from '../ui/shell';
import { formatMinutes } from '../ui/time';
import { formatActivity, formatCity } from '../users/cv-view';
import { BarChart } from './bar-chart';

/** A count of events adds up over days, and is 0 on a day without a row. */
const CHARTS: { metric: Metric; isEventCount: boolean }[] = [
  { metric: 'sign_ups', isEventCount: true },
  { metric: 'available_seekers', isEventCount: false },
  { metric: 'first_reply_minutes', isEventCount: false },
  { metric: 'offers_filled', isEventCount: true },
];

const TEXTS = defineTexts({
  en: {
    period: `The last ${OVERVIEW_DAY_COUNT} days. Charts are updated every hour.`,
    sign_ups: { title: 'Sign-ups', caption: 'seekers and recruiters in total' },
    available_seekers: { title: 'Available seekers', caption: 'at the latest count' },
    first_reply_minutes: {
      title: 'Time to first reply',
      caption: 'latest daily median, from seeker to recruiter',
    },
    offers_filled: { title: 'Offers filled', caption: 'in total, by the day they were sent' },
    emptySearches: 'Searches that found nobody',
    noEmptySearch: 'Every search found someone.',
    activity: 'Activity',
    city: 'City',
    searchCount: 'Searches',
  },
  fr: {
    period: `Les ${OVERVIEW_DAY_COUNT} derniers jours. Les graphiques sont actualisés toutes les heures.`,
    sign_ups: { title: 'Inscriptions', caption: 'candidats et recruteurs au total' },
    available_seekers: { title: 'Candidats disponibles', caption: 'au dernier relevé' },
    first_reply_minutes: {
      title: 'Délai de première réponse',
      caption: 'dernière médiane, du candidat au recruteur',
    },
    offers_filled: { title: 'Offres pourvues', caption: 'au total, par jour d’envoi' },
    emptySearches: 'Recherches sans résultat',
    noEmptySearch: 'Toutes les recherches ont trouvé quelqu’un.',
    activity: 'Métier',
    city: 'Ville',
    searchCount: 'Recherches',
  },
});

interface OverviewProps {
  metrics: CompleteRow<'daily_metrics'>[];
  emptySearches: EmptySearch[];
}

type MetricCardProps = (typeof CHARTS)[number] & Pick<OverviewProps, 'metrics'>;

function MetricCard({ metric, isEventCount, metrics }: MetricCardProps): VNode {
  const { title, caption } = useTexts(TEXTS)[metric];
  const locale = useLocale();
  const { now } = useSession();
  const rows = metrics.filter((row) => row.metric === metric);
  const headline = isEventCount
    ? rows.reduce((sum, row) => sum + row.value, 0)
    : rows.at(-1)?.value;
  const points = Array.from({ length: OVERVIEW_DAY_COUNT }, (_, index) => {
    const date = getPastDate(now, OVERVIEW_DAY_COUNT - 1 - index);
    const value = rows.find((row) => row.date === date)?.value;
    return { date, value: isEventCount ? (value ?? 0) : value };
  });

  function formatValue(value: number | undefined): string {
    if (value === undefined) return '–';
    return metric === 'first_reply_minutes'
      ? formatMinutes(value, locale)
      : value.toLocaleString(locale);
  }

  return (
    <section class="card">
      <div>
        <h2>{title}</h2>
        <p class="headline-figure">{formatValue(headline)}</p>
        <p class="small muted">{caption}</p>
      </div>
      <BarChart title={title} points={points} formatValue={formatValue} />
    </section>
  );
}

function EmptySearchTable({ emptySearches }: Pick<OverviewProps, 'emptySearches'>): VNode {
  const texts = useTexts(TEXTS);
  const locale = useLocale();
  if (emptySearches.length === 0) return <p class="muted">{texts.noEmptySearch}</p>;
  return (
    <table>
      <thead>
        <tr>
          <th>{texts.activity}</th>
          <th>{texts.city}</th>
          <th>{texts.searchCount}</th>
        </tr>
      </thead>
      <tbody>
        {emptySearches.map((search) => (
          <tr>
            <td>{formatActivity(search.activity_id, locale)}</td>
            <td>{formatCity(search.city_id, locale)}</td>
            <td>{search.search_count.toLocaleString(locale)}</td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}

function Overview({ metrics, emptySearches }: OverviewProps): VNode {
  const texts = useTexts(TEXTS);
  return (
    <SectionPage section="overview">
      <p class="muted">{texts.period}</p>
      <div class="columns equal">
        {CHARTS.map((chart) => (
          <MetricCard {...chart} metrics={metrics} />
        ))}
      </div>
      <section class="card">
        <h2>{texts.emptySearches}</h2>
        <EmptySearchTable emptySearches={emptySearches} />
      </section>
    </SectionPage>
  );
}

export const overviewPage = definePage({
  path: PATHS.overview,
  role: 'admin',
  inputSchema: z.object({}),
  render: async ({ db, now }) => (
    <Overview
      metrics={await listDailyMetrics(db, now)}
      emptySearches={await listFrequentEmptySearches(db, now)}
    />
  ),
});
