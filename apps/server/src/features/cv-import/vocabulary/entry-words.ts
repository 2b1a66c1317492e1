import { ACTIVITIES } from '@onhand/core/catalog/activities';
import { splitWords } from './words';

/** The words that distinguish an entry's title from its organization. */
export interface EntryVocabulary {
  titleWords: Set<string>;
  organizationWords: Set<string>;
}

const ARTICLES = new Set(splitWords('le la les l au aux chez the'));

/** The head noun comes first in a French job title, and last in an English one. */
const CATALOG_JOB_WORDS = ACTIVITIES.flatMap(({ name, frenchForms }) => [
  ...Object.values(frenchForms).flatMap((form) => splitWords(form).slice(0, 1)),
  ...splitWords(name.en).slice(-1),
]);

export const JOB_VOCABULARY: EntryVocabulary = {
  titleWords: new Set([
    ...CATALOG_JOB_WORDS,
    ...splitWords(`adjoint adjointe agent aide apprenti apprentie assistant assistante bénévole chargé
      chargée conseiller conseillère directeur directrice employé employée équipier équipière extra
      garde gérant gérante gestionnaire ingénieur intérimaire job manœuvre opérateur opératrice
      ouvrier ouvrière plonge professeur responsable saisonnier saisonnière stage stagiaire technicien
      technicienne vendanges sitting advisor analyst apprentice associate attendant clerk consultant
      coordinator designer developer director engineer executive hostess intern lead leader manager
      member officer operative operator porter representative server specialist staff supervisor
      teacher technician trainee volunteer waitress worker`),
  ]),
  organizationWords: new Set(
    splitWords(`agence association auberge bar bistro bistrot boucherie boulangerie boutique brasserie
      cabinet café camping centre château chu cie clinique club comptoir crèche crêperie domaine école
      ehpad entrepôt entreprise ets eurl famille familles garage groupe hôpital hôtel institut magasin
      mairie maison particulier particuliers pâtisserie pharmacie pizzeria résidence restaurant sa salon
      sarl sas société supermarché transports ville agency church co company corp corporation family
      gmbh group hospital inc inn limited llc ltd plc pub services solutions accor adecco aldi amazon
      auchan carrefour casino decathlon fnac franprix ibis ikea intermarché kfc leclerc lidl manpower
      mcdonald mercure monoprix novotel randstad sephora sncf sodexo starbucks zara`),
  ),
};

export const EDUCATION_VOCABULARY: EntryVocabulary = {
  titleWords: new Set(
    splitWords(`attestation bac baccalauréat bafa bep bp bpjeps brevet bts but caces cap certificat
      certification cqp daeu deaes deug deust diplôme dnb doctorat dut licence maîtrise master
      mc mention permis sst titre ba bachelor bachelors bsc btec certificate degree diploma gcse gcses
      ged level levels ma mba msc nvq phd bs sc`),
  ),
  organizationWords: new Set(
    splitWords(`académie afpa aftral campus cci centre cfa cnam cned collège école faculté greta iae ifas
      institut iut lp lycée mfr université academy institute school university`),
  ),
};

/** Returns a positive score for a likely title, a negative one for an organization, or 0. */
export function scoreAsTitle(
  text: string,
  { titleWords, organizationWords }: EntryVocabulary,
): number {
  const words = splitWords(text);
  const [firstWord = ''] = words;
  if (ARTICLES.has(firstWord)) return -2;
  if (titleWords.has(firstWord) && !organizationWords.has(firstWord)) return 2;
  if (titleWords.has(words.at(-1) ?? '')) return 1;
  if (organizationWords.has(firstWord)) return -2;
  if (words.some((word) => organizationWords.has(word))) return -1;
  return words.some((word) => titleWords.has(word)) ? 1 : 0;
}

const TASK_WORDS = new Set(
  splitWords(`accompagnement accueil accueillir aide animation assurer chargement conseil conseiller
    contrôle création cueillette encadrement encaissement entretien gérer gestion livraison mise
    nettoyage organisation participation préparation préparer prise réalisation réception service
    suivi surveillance tenue vente assisted delivered handled helped looked maintained managed prepared
    responsible served worked`),
);

const MIN_PHRASE_WORD_COUNT = 6;

/** Tests for a duty, such as "Accueil des clients", or a long phrase with no proper noun. */
export function isTask(text: string): boolean {
  const words = splitWords(text);
  const isPlainPhrase = words.length >= MIN_PHRASE_WORD_COUNT && !/.\p{Lu}/u.test(text);
  return isPlainPhrase || TASK_WORDS.has(words[0] ?? '');
}
