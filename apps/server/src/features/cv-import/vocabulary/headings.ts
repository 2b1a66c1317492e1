import { foldText } from '@onhand/core/text/fold';
import { findMaximum } from '../find-maximum';
import { createAlternation } from './words';

/** Patterns have no spaces or accents, so that letter-spaced headings match too. */
const KEYWORDS = {
  education: `formations? diplomes? etudes education(?:al)? scolarite cursus training qualifications
    parcours(?:scolaire|academique|universitaire|deformation) academic studies`,
  experience: `experiences? parcours emplois? employment workhistory career(?:history)? stages jobs
    benevolat volunteering volunteer(?:work|experience) internships professionalbackground
    activitesprofessionnelles carriere vieassociative`,
  skills: `competences? skills? savoirs?faire savoirs?etre atouts qualites aptitudes pointsforts
    expertises? strengths informatique logiciels outils competencies connaissances`,
  certificates:
    'certifications? certificats certificates habilitations? licen[cs]es permis(?:deconduire)?',
  languages: 'langues? languages? competenceslinguistiques',
  summary: `profile? apropos(?:demoi)? about(?:me)? summary objectifs? objective motivations?
    presentation statement quisuisje enbref accroche`,
  contact: `contacts? coordonnees etatcivil info(?:rmation)?s? details disponibilites? availability
    mobilite contacter contactme adresse`,
  other: `centres?dinterets? interets? interests loisirs hobbies passions activites activities
    references? referees projets projects awards publications distinctions divers profiles
    reseauxsociaux`,
};

export type SectionKind = keyof typeof KEYWORDS;

const QUALIFIER = createAlternation(`mes mon me my autres? other additional professionn?el(?:le)?s?
  professional pro work personnel(?:le)?s? personal key core cles? techniques? technical soft hard
  relevant recent previous complementaires? principale?s? history background et and de dete
  scolaires? academiques? etrangeres? parlees? maternelles? numeriques? informatiques computer
  domaines?d areasof career extra benevoles? associatives? obtenus? initiale continue pratiques`);
const ANY_KEYWORD = createAlternation(Object.values(KEYWORDS).join(' '));
const MAX_HEADING_LENGTH = 100;

const HEADING_PATTERNS = Object.entries(KEYWORDS).map(([kind, keywords]) => ({
  kind: kind as SectionKind,
  pattern: new RegExp(
    `^(${QUALIFIER}*${createAlternation(keywords)})(?:${QUALIFIER}|${ANY_KEYWORD})*$`,
  ),
}));

/** Returns the section that `text` names, if all its words belong in a heading. */
export function findHeadingKind(text: string): SectionKind | undefined {
  if (text.length > MAX_HEADING_LENGTH || /\d\d/.test(text)) return undefined;
  const letters = foldText(text).replace(/\P{L}/gu, '');
  const matches = HEADING_PATTERNS.filter(({ pattern }) => pattern.test(letters));
  // The longest keyword wins: "Career objective" is a summary, although "Career" is experience.
  return findMaximum(matches, ({ pattern }) => pattern.exec(letters)?.[1]?.length ?? 0)?.kind;
}
