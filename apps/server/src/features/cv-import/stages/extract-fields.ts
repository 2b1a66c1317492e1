import { joinLines, type Line, PLAIN_TEXT_FONT } from '../line';
import { isContactDetail } from '../vocabulary/contact-details';
import {
  EDUCATION_VOCABULARY,
  type EntryVocabulary,
  JOB_VOCABULARY,
} from '../vocabulary/entry-words';
import type { SectionKind } from '../vocabulary/headings';
import { getFinalYear } from '../vocabulary/periods';
import type { CvFields } from './build-draft';
import { extractEntries, type TitledEntry } from './extract-entries';
import { extractCertificates, extractLanguages, extractSkills } from './extract-skills';
import { findFirstName } from './find-first-name';
import { inferEntries } from './infer-entries';
import { isDescription } from './split-entries';
import { type Section, splitSections } from './split-sections';

const MIN_SUMMARY_WORD_COUNT = 12;

export function extractFields(lines: Line[]): CvFields {
  const sections = splitSections(lines);
  const listSections = (kind: Section['kind']): Line[][] =>
    sections.filter((section) => section.kind === kind).map((section) => section.lines);
  const headerLines = listSections('contact').flat();
  const skillSections = listSections('skills');
  const summaryLines = listSections('summary').flat();
  const motivationLines = summaryLines.length > 0 ? summaryLines : headerLines.filter(isProse);
  const bodyLines = [...headerLines, ...skillSections.flat(), ...lines.filter(isDescription)];
  const bodyFonts = new Set([PLAIN_TEXT_FONT, ...bodyLines.map((line) => line.font)]);

  function listEntries(kind: SectionKind, vocabulary: EntryVocabulary): TitledEntry[] {
    const context = { vocabulary, bodyFonts };
    const entries = listSections(kind).flatMap((section) => extractEntries(section, context));
    if (entries.length > 0) return entries;
    return [...listSections('contact'), ...listSections('unknown')].flatMap((section) =>
      inferEntries(section, context),
    );
  }

  return {
    firstName: findFirstName(lines, headerLines),
    // A number under another heading is an employer's or a referee's.
    phoneTexts: [...headerLines, ...summaryLines].map((line) => line.text),
    headerTexts: headerLines.filter((line) => !isProse(line)).map((line) => line.text),
    motivation: joinLines(motivationLines.filter((line) => !isContactDetail(line.text))),
    experiences: listEntries('experience', JOB_VOCABULARY).map(toExperience),
    education: listEntries('education', EDUCATION_VOCABULARY).map(toEducation),
    skills: [
      ...skillSections.flatMap(extractSkills),
      ...extractCertificates([
        ...listSections('certificates').flat(),
        ...headerLines,
        ...listSections('other').flat(),
      ]),
      ...listSections('languages').flatMap(extractLanguages),
    ],
  };
}

export function toExperience(entry: TitledEntry): CvFields['experiences'][number] {
  const { title, organization, period, description } = entry;
  return { title, employer: organization, ...period, description };
}

export function toEducation(entry: TitledEntry): CvFields['education'][number] {
  return { title: entry.title, school: entry.organization, year: getFinalYear(entry.period) };
}

function isProse({ text }: Line): boolean {
  return text.split(' ').length >= MIN_SUMMARY_WORD_COUNT && !/[\t|•·@]|\d{5}/.test(text);
}
