import { DateTime } from 'luxon';
import type { VNode } from 'preact';
import { defineTexts, useLocale, useTexts } from '../ui/page-context';

const CHART_HEIGHT = 150;
const PLOT_TOP = 20;
const PLOT_BOTTOM = 128;
/** The part of each day's width that its bar fills. */
const BAR_WIDTH_RATIO = 0.7;

const TEXTS = defineTexts({
  en: {
    summary: (title: string, maximum: string) => `${title}, by day. Highest: ${maximum}.`,
    showTable: 'Show the figures',
    day: 'Day',
  },
  fr: {
    summary: (title, maximum) => `${title}, par jour. Maximum\u00a0: ${maximum}.`,
    showTable: 'Afficher les chiffres',
    day: 'Jour',
  },
});

interface BarChartProps {
  title: string;
  /** Consecutive days, oldest first. An undefined value means that nothing was measured. */
  points: { date: string; value: number | undefined }[];
  formatValue: (value: number | undefined) => string;
}

/** Horizontal positions are percentages, so the chart fills any width without scaling its text. */
export function BarChart({ title, points, formatValue }: BarChartProps): VNode {
  const texts = useTexts(TEXTS);
  const locale = useLocale();
  const days = points.map(({ date, value }) => ({
    value,
    label: DateTime.fromISO(date, { locale }).toFormat('d MMM'),
  }));
  const maximum = Math.max(...days.map(({ value = 0 }) => value));
  const dayWidth = 100 / days.length;
  const pixelsPerUnit = maximum > 0 ? (PLOT_BOTTOM - PLOT_TOP) / maximum : 0;

  return (
    <div>
      <svg
        class="chart"
        width="100%"
        height={CHART_HEIGHT}
        role="img"
        aria-label={texts.summary(title, formatValue(maximum))}
      >
        {maximum > 0 && <text y={PLOT_TOP - 6}>{formatValue(maximum)}</text>}
        {[PLOT_TOP, PLOT_BOTTOM].map((y) => (
          <line x2="100%" y1={y} y2={y} />
        ))}
        {days.map(({ label, value = 0 }, index) => (
          <rect
            x={`${(index + (1 - BAR_WIDTH_RATIO) / 2) * dayWidth}%`}
            y={PLOT_BOTTOM - value * pixelsPerUnit}
            width={`${BAR_WIDTH_RATIO * dayWidth}%`}
            height={value * pixelsPerUnit}
            rx="3"
          >
            <title>{`${label} · ${formatValue(value)}`}</title>
          </rect>
        ))}
        <text y={CHART_HEIGHT - 4}>{days.at(0)?.label}</text>
        <text x="100%" y={CHART_HEIGHT - 4} text-anchor="end">
          {days.at(-1)?.label}
        </text>
      </svg>
      <details>
        <summary>{texts.showTable}</summary>
        <table>
          <thead>
            <tr>
              <th>{texts.day}</th>
              <th>{title}</th>
            </tr>
          </thead>
          <tbody>
            {days.toReversed().map(({ label, value }) => (
              <tr>
                <td>{label}</td>
                <td>{formatValue(value)}</td>
              </tr>
            ))}
          </tbody>
        </table>
      </details>
    </div>
  );
}
