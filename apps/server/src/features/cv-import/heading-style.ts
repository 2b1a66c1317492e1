import { findMaximum } from './find-maximum';
import { isUpperCase } from './line';
import { findHeadingKind, type SectionKind } from './vocabulary/headings';

const MAIN_SECTION_KINDS: SectionKind[] = ['experience', 'education', 'skills'];

interface StyledText {
  text: string;
  font: string;
  fontSize: number;
  isBullet?: boolean;
}

/** Returns the largest heading of the usual three sections, which shows how headings are styled. */
export function findMainHeading<Text extends StyledText>(texts: Text[]): Text | undefined {
  return findMaximum(
    texts.filter(({ text }) => MAIN_SECTION_KINDS.includes(findHeadingKind(text) ?? 'other')),
    ({ isBullet, fontSize }) => (isBullet ? 0 : fontSize),
  );
}

/** Distinguishes the heading "Formation" from a skill or job title of the same word. */
export function hasHeadingStyle(
  candidate: StyledText,
  mainHeading: StyledText | undefined,
): boolean {
  if (candidate.isBullet && !mainHeading?.isBullet) return false;
  if (!mainHeading || isUpperCase(candidate.text)) return true;
  return candidate.font === mainHeading.font || candidate.fontSize >= mainHeading.fontSize;
}
