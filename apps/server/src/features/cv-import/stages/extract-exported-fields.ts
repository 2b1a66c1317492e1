import { joinLines, type Line } from '../line';
import type { SectionKind } from '../vocabulary/headings';
import { findPeriod, type Period } from '../vocabulary/periods';
import type { CvFields } from './build-draft';
import type { TitledEntry } from './extract-entries';
import { toEducation, toExperience } from './extract-fields';
import { splitSections } from './split-sections';

type ExportedFields = Pick<CvFields, 'motivation' | 'skills' | 'experiences' | 'education'>;

/** Reads the free text of this product's own PDF, where the layout alone tells the fields apart. */
export function extractExportedFields(lines: Line[]): ExportedFields {
  const sections = splitSections(lines);
  const listLines = (kind: SectionKind): Line[] =>
    sections.filter((section) => section.kind === kind).flatMap((section) => section.lines);
  return {
    motivation: joinLines(listLines('summary')),
    skills: listLines('skills').flatMap((line) => line.text.split('\t')),
    experiences: readEntries(listLines('experience')).map(toExperience),
    education: readEntries(listLines('education')).map(toEducation),
  };
}

/** An entry is a title beside its period, an organization below it, then a description. */
function readEntries(lines: Line[]): TitledEntry[] {
  const entries: { title: string; period: Period; linesBelow: Line[] }[] = [];
  for (const line of lines) {
    const [title = '', periodText = ''] = line.text.split('\t');
    const period = findPeriod(periodText)?.period;
    if (period) entries.push({ title, period, linesBelow: [] });
    else entries.at(-1)?.linesBelow.push(line);
  }
  return entries.map(({ title, period, linesBelow: [organizationLine, ...descriptionLines] }) => ({
    title,
    organization: organizationLine?.text ?? '',
    period,
    description: joinLines(descriptionLines),
  }));
}
