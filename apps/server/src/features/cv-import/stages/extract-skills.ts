import { isCertificate } from '@onhand/core/catalog/skills';
import { CV_LIMITS } from '@onhand/core/cv/limits';
import { LOCALES } from '@onhand/core/locale';
import { foldText } from '@onhand/core/text/fold';
import { capitalizeWords, type Line } from '../line';
import { removePeriod } from '../vocabulary/periods';
import { splitItems } from '../vocabulary/words';

const LIST_SEPARATOR = /\t| [|•·] /;
const WEAK_SEPARATOR = /(?:[,;] | [-–—/] )(?![^(]*\))/;
const CATEGORY_LABEL = /^[^:,]{1,30}:\s*/;
const LEVEL =
  /^(?:[abc][12]|\d+ ?%|\d\/\d+|debutante?|intermediaire|avancee?|confirmee?|experte?|courant|notions|bilingue|beginner|intermediate|advanced|fluent|native|basic)$/;
const DRIVING_LICENCE =
  /(?:\bpermis(?: de conduire)?[\s:]+|^(?=.$|. - véhicule))([A-D]E?)(?![\p{L}'’])/giu;

const LANGUAGE_CODES =
  'ar bm bn de el en es fa fr he hi it ja kab ko ln nl pl pt ro ru sq sv ta th tr uk ur vi wo zh';
const LANGUAGE_NAMES = new Set(
  LOCALES.flatMap((locale) => {
    const displayNames = new Intl.DisplayNames(locale, { type: 'language' });
    return LANGUAGE_CODES.split(' ').map((code) => foldText(displayNames.of(code) ?? code));
  }),
);

export function extractSkills(lines: Line[]): string[] {
  const items = lines.flatMap((line) => line.text.replace(/:\t/, ': ').split(LIST_SEPARATOR));
  // Where most items stand alone, a comma or dash in a short one is part of its label.
  const isInlineList = items.filter((item) => WEAK_SEPARATOR.test(item)).length > items.length / 2;
  return items
    .flatMap((item) => {
      const parts = item.replace(CATEGORY_LABEL, '').split(WEAK_SEPARATOR);
      const isList = item.length > CV_LIMITS.skillLength || parts.length > (isInlineList ? 1 : 2);
      return isList ? parts : item;
    })
    .map((label) => label.replace(/[.,;…]+$/, '').trim())
    .filter((label) => !label.endsWith(':') && !LEVEL.test(foldText(label)));
}

export function extractLanguages(lines: Line[]): string[] {
  return lines
    .flatMap((line) => line.text.match(/\p{L}+/gu) ?? [])
    .filter((word) => LANGUAGE_NAMES.has(foldText(word)))
    .map(capitalizeWords);
}

/** Returns driving licences and the catalogue's certificates, without their issuers and dates. */
export function extractCertificates(lines: Line[]): string[] {
  return lines.flatMap(({ text }) => [
    ...Array.from(
      text.matchAll(DRIVING_LICENCE),
      ([, category = '']) => `Permis ${category.toUpperCase()}`,
    ),
    ...splitItems(removePeriod(text).replace(CATEGORY_LABEL, '')).filter(isCertificate),
  ]);
}
