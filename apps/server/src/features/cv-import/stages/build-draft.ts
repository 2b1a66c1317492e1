import { getSkillKey } from '@onhand/core/catalog/skills';
import { deduplicateBy } from '@onhand/core/collections';
import type { CvDraft } from '@onhand/core/contract/cv-document';
import { CV_LIMITS } from '@onhand/core/cv/limits';
import { cleanLine, cleanMultilineText, countCodePoints } from '@onhand/core/text/clean';
import { DEFAULT_PHONE_COUNTRY } from '@onhand/core/validation/phone';
import { findPhoneNumbersInText } from 'libphonenumber-js/min';
import { normalizePhrase } from '../vocabulary/words';
import { matchActivityIds, matchCityIds, matchContractTypes } from './match-catalog';

/** A document's extracted fields, before it is matched to the catalogue and cut to `CV_LIMITS`. */
export interface CvFields extends Pick<
  CvDraft,
  'motivation' | 'skills' | 'experiences' | 'education'
> {
  firstName: string;
  phoneTexts: string[];
  /** The headline, address and other short lines around the name. */
  headerTexts: string[];
  /** Replaces what would be inferred from the text. */
  statedChoices?: Pick<CvDraft, 'activity_ids' | 'city_ids' | 'contract_types'>;
}

const CONTROL_CHARACTERS = /(?![\t\n\r])[\p{Cc}\p{Cs}]/gu;

export function buildDraft(fields: CvFields): CvDraft {
  const experiences = fields.experiences
    .map((experience) => ({
      ...experience,
      title: fitLine(experience.title, CV_LIMITS.titleLength),
      employer: fitLine(experience.employer, CV_LIMITS.titleLength),
      description: fitText(experience.description, CV_LIMITS.descriptionLength),
    }))
    .filter(({ title, employer }) => title || employer)
    .slice(0, CV_LIMITS.experienceCount);
  const education = fields.education
    .map(({ title, school, year }) => ({
      title: fitLine(title, CV_LIMITS.titleLength),
      school: fitLine(school, CV_LIMITS.titleLength),
      year,
    }))
    .filter(({ title, school }) => title || school)
    .slice(0, CV_LIMITS.educationCount);
  // A first name such as Nancy is not the city.
  const headerTexts = fields.headerTexts.filter(
    (text) => normalizePhrase(text) !== normalizePhrase(fields.firstName),
  );
  const jobTitles = [...headerTexts, ...experiences.map(({ title }) => title)];

  return {
    first_name: fitLine(fields.firstName, CV_LIMITS.firstNameLength),
    phone: findPhone(fields.phoneTexts),
    activity_ids: [...new Set(jobTitles.flatMap(matchActivityIds))].slice(
      0,
      CV_LIMITS.activityCount,
    ),
    city_ids: [...new Set(headerTexts.flatMap(matchCityIds))].slice(0, CV_LIMITS.cityCount),
    contract_types: matchContractTypes([...headerTexts, fields.motivation]),
    ...fields.statedChoices,
    skills: fitSkills(fields.skills),
    motivation: fitText(fields.motivation, CV_LIMITS.motivationLength),
    experiences,
    education,
  };
}

function findPhone(texts: string[]): string | null {
  const numbers = texts
    .flatMap((text) => text.split(/\t| [-–—/] |,/))
    .flatMap((text) =>
      findPhoneNumbersInText(text, DEFAULT_PHONE_COUNTRY)
        // Without a prefix, digits that happen to be valid here are a date or a foreign number.
        .filter(({ startsAt }) => /^\(?[+0]/.test(text.slice(startsAt))),
    );
  return numbers[0]?.number.number ?? null;
}

/** A label over the limit is a sentence, and half a sentence is no skill. */
function fitSkills(labels: string[]): string[] {
  const skills = labels
    .map((label) => fitLine(label, Infinity))
    .filter((label) => label !== '' && countCodePoints(label) <= CV_LIMITS.skillLength);
  return deduplicateBy(skills, getSkillKey).slice(0, CV_LIMITS.skillCount);
}

function fitLine(text: string, maxLength: number): string {
  return fitText(cleanLine(text), maxLength);
}

/** Removes what a CV cannot store, and cuts at the last whole word within `maxLength`. */
function fitText(rawText: string, maxLength: number): string {
  const text = cleanMultilineText(rawText.replace(CONTROL_CHARACTERS, ''));
  if (countCodePoints(text) <= maxLength) return text;
  const prefix = Array.from(text)
    .slice(0, maxLength - 1)
    .join('');
  return `${prefix.replace(/\s+\S*$/, '')}…`;
}
