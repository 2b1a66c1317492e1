import type { Line } from '../line';
import { removePeriod } from '../vocabulary/periods';

/** Rejoins a period that wraps in a narrow margin, such as "Janv. 2020 –" above "Déc. 2021". */
export function joinWrappedPeriods(lines: Line[]): Line[] {
  const rows = lines.map((line) => ({ line, cells: line.text.split('\t') }));
  rows.forEach(({ cells }, rowIndex) => {
    const nextCells = rows[rowIndex + 1]?.cells ?? [];
    for (const marginIndex of [0, -1]) {
      const start = cells.at(marginIndex);
      const end = nextCells.at(marginIndex);
      if (start && end && removePeriod(`${start} ${end}`) === '') {
        cells.splice(marginIndex, 1, `${start} ${end}`);
        nextCells.splice(marginIndex, 1);
      }
    }
  });
  return rows
    .filter(({ cells }) => cells.length > 0)
    .map(({ line, cells }) => ({ ...line, text: cells.join('\t') }));
}
