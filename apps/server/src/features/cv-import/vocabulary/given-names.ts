import { splitWords } from './words';

/** Given names common in France, except those that are also common surnames, such as Martin. */
const GIVEN_NAMES = new Set(
  splitWords(`adrien agathe ahmed aïcha alain alexandra alexis alice alicia amandine amélie amina aminata
    amine ana anaïs anna anne anthony antoine arthur audrey aurélie aurore axel aya baptiste bastien
    benjamin bilal bruno camille carla caroline catherine cécile cédric célia céline charlotte chloé
    christelle christine christophe claire clara clémence coralie corentin damien delphine dylan élisa
    élise élodie émilie emma enzo éric estelle eva fanny fatima fatou fatoumata florence florian franck
    frédéric gabriel hélène hugo ibrahim imane inès isabelle jade jean jeanne jérémy jérôme jessica
    john jonathan jordan jules julie julien juliette justine karim karine kenza kévin khadija laetitia
    laura laure léa leïla léna léo lina lisa loïc lola louise lucie ludovic maëlle maëva mamadou manon
    marc margaux margot maria mariam marie marine marion mathilde mathis maxime mehdi mélanie mélissa
    mickaël mohamed morgane moussa myriam nadia nathalie nathan noah noémie nora océane omar patricia
    patrick paul pauline pierre quentin rachid raphaël rayan romain romane sabrina samir samira sandra
    sandrine sara sarah sébastien sofia sofiane sonia sophie stéphane stéphanie sylvie théo tom
    valentin valérie vanessa véronique victor virginie yanis yann yasmine yassine youssef zoé`),
);

export function isGivenName(word: string): boolean {
  return GIVEN_NAMES.has(splitWords(word)[0] ?? '');
}
