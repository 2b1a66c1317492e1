import { isAnnotation, removeTrailingAnnotations } from '../vocabulary/annotations';
import { type EntryVocabulary, scoreAsTitle } from '../vocabulary/entry-words';
import { trimSeparators } from '../vocabulary/words';

/** What separates a title from an organization on one line, from the clearest to the weakest. */
const FIELD_SEPARATORS = [
  /\t|[|•] | · /,
  / (?:chez|at|@) /,
  / [-–—] (?![^(]*\))|[–—](?![^(]*\))/,
  / ?: /,
  /, (?![^(]*\))/,
  / \/ /,
  / (?:au |à la |à l['’]|à |pour )(?=\p{Lu}|boulangerie|brasserie|camping|centre|collège|école|hôtel|lycée|magasin|mairie|restaurant|université)/u,
  / \((?=\p{Lu})|\)$/u,
];

/** Splits a line into its title and organization, in either order, or returns it as one field. */
export function splitHeader(text: string, vocabulary: EntryVocabulary): string[] {
  let remainingText = text;
  for (const separator of FIELD_SEPARATORS) {
    const [first, ...others] = remainingText
      .split(separator)
      .map(trimSeparators)
      .filter(
        (part, index) => !isAnnotation(part) || (index === 0 && scoreAsTitle(part, vocabulary) > 0),
      );
    if (first === undefined) return [];
    if (others.length === 0 && separator === FIELD_SEPARATORS[0]) remainingText = first;

    // In "Serveur - Barman - Le Zinc" and "Bac pro - Vente - Lycée Ampère", two parts are the title.
    const scores = others.map((part) => scoreAsTitle(removeTrailingAnnotations(part), vocabulary));
    const secondIndex = scoreAsTitle(first, vocabulary) > 0 ? findOrganizationIndex(scores) : 0;
    if (others[secondIndex] !== undefined) {
      return [[first, ...others.slice(0, secondIndex)].join(' - '), ...others.slice(secondIndex)];
    }
  }
  return [remainingText];
}

function findOrganizationIndex(titleScores: number[]): number {
  const index = titleScores.findIndex((score) => score < 0);
  return index === -1 ? titleScores.indexOf(0) : index;
}
