import { expect, test } from 'vitest';
import { parseDocument } from '../../src/features/cv-import/parse-document';
import { LYON } from '../support/accounts';
import { buildDocx, buildParagraphs, buildPdf, buildTable, drawColumn } from './build-documents';

/** Every layout below presents this one career. */
const EXPECTED_DRAFT = {
  first_name: 'Maïwenn',
  phone: '+33612345678',
  city_ids: [LYON],
  skills: ['Encaissement', 'Port du plateau', 'Anglais'],
  experiences: [
    { title: 'Cheffe de rang', employer: 'Bouchon Tupin', start_month: '2022-01', end_month: null },
    {
      title: 'Équipière polyvalente',
      employer: 'Burger King',
      start_month: '2021-03',
      end_month: '2021-08',
    },
  ],
  education: [{ title: 'CAP Cuisine', school: 'Lycée Rabelais', year: 2020 }],
};

const SIDEBAR = `## CONTACT
  06 12 34 56 78
  m.kerbrat@example.com
  69003 Lyon

  ## COMPÉTENCES
  Encaissement
  Port du plateau

  ## LANGUES
  Anglais : courant`;

const MAIN_COLUMN = `# Maïwenn Kerbrat
  Serveuse

  ## EXPÉRIENCES
  **Cheffe de rang
  _Bouchon Tupin, Lyon | janv. 2022 – aujourd’hui
  - Service de quarante couverts, midi et soir, et conseil sur les vins de la vallée du Rhône
  - Employée du mois en 2023

  **Équipière polyvalente
  _Burger King, Bron | mars – août 2021
  - Prise des commandes

  ## FORMATION
  **CAP Cuisine
  _Lycée Rabelais | 2018 – 2020`;

const HEADER = `# KERBRAT Maïwenn
  12 rue Paul Bert, 69003 Lyon
  Tél. : 06.12.34.56.78`;

const SKILLS = `## Compétences
  Encaissement, Port du plateau
  ## Langues
  Anglais (B2)`;

const LAYOUTS = {
  'a PDF with a left sidebar and letter-spaced headings': buildPdf((pdf) => {
    drawColumn(pdf, { edges: [220, 570], headingSpacing: 3 }, MAIN_COLUMN);
    drawColumn(pdf, { edges: [30, 210], top: 160, headingSpacing: 3 }, SIDEBAR);
  }),

  'a PDF with a right sidebar': buildPdf((pdf) => {
    drawColumn(pdf, { edges: [400, 580] }, SIDEBAR);
    drawColumn(pdf, { edges: [30, 390] }, MAIN_COLUMN);
  }),

  'a PDF with dates that wrap in a left margin': buildPdf((pdf) => {
    drawColumn(pdf, { edges: [30, 570] }, `${HEADER}\n## Parcours professionnel`);
    drawColumn(
      pdf,
      { edges: [30, 125, 570], top: pdf.y },
      `Janvier 2022 - Aujourd’hui ¦ **Bouchon Tupin - Lyon 2e
      ¦ Cheffe de rang
      Mars 2021 - ¦ **Burger King - Bron (69)
      Août 2021 ¦ Équipière polyvalente
      ## Diplômes
      2020 ¦ CAP Cuisine, Lycée Rabelais, Dardilly`,
    );
    drawColumn(pdf, { edges: [30, 570], top: pdf.y }, SKILLS);
  }),

  'a PDF with dates and places on the right, over two pages': buildPdf((pdf) => {
    drawColumn(
      pdf,
      { edges: [30, 440, 590] },
      `${HEADER}
      ## Expérience professionnelle
      **Bouchon Tupin ¦ Lyon
      _Cheffe de rang - CDI ¦ Depuis 01/2022`,
    );
    drawColumn(pdf, { edges: [30, 500, 590], top: 795 }, 'CV de Maïwenn ¦ Page 1 sur 2');
    drawColumn(
      pdf.addPage(),
      { edges: [30, 440, 590] },
      `• Service en salle
      **Burger King ¦ Bron
      _Équipière polyvalente - CDD ¦ 03/2021 - 08/2021
      ## Études
      **Lycée Rabelais ¦ Dardilly
      _CAP Cuisine ¦ 2018 - 2020
      ${SKILLS}`,
    );
  }),

  'a Europass PDF with headings in the margin': buildPdf((pdf) =>
    drawColumn(
      pdf,
      { edges: [30, 170, 570] },
      `INFORMATIONS PERSONNELLES ¦ # Maïwenn Kerbrat
      ¦ 12 rue Paul Bert, 69003 Lyon (France)
      ¦ (+33) 612345678

      EXPÉRIENCE PROFESSIONNELLE
      03/01/2022–en cours ¦ **Cheffe de rang
      ¦ Bouchon Tupin, Lyon (France)

      01/03/2021–31/08/2021 ¦ **Équipière polyvalente
      ¦ Burger King, Bron (France)

      ÉDUCATION ET FORMATION
      2018–2020 ¦ **CAP Cuisine
      ¦ Lycée Rabelais, Dardilly (France)

      COMPÉTENCES ¦ Encaissement
      ¦ Port du plateau
      LANGUES ¦ anglais B2`,
    ),
  ),

  'a PDF with centered headings above a margin of dates': buildPdf((pdf) => {
    const sections = {
      Expériences: `Depuis 01/2022 ¦ Cheffe de rang, Bouchon Tupin, Lyon (69)
        03/2021 - 08/2021 ¦ Équipière polyvalente, Burger King, Bron (69)`,
      Formation: '2020 ¦ CAP Cuisine - Lycée Rabelais',
      Compétences: 'Encaissement ¦ Port du plateau | Anglais',
    };
    drawColumn(pdf, { edges: [30, 570] }, HEADER);
    for (const [heading, rows] of Object.entries(sections)) {
      drawColumn(pdf, { edges: [260, 570], top: pdf.y }, `## ${heading}`);
      drawColumn(pdf, { edges: [30, 200, 570], top: pdf.y }, rows);
    }
  }),

  'a PDF in which only the font separates title and employer': buildPdf((pdf) => {
    const drawRows = (markup: string) => drawColumn(pdf, { edges: [30, 570], top: pdf.y }, markup);
    const drawEntry = (period: string, title: string, organization: string) => {
      drawRows(`${period} Lyon, France`);
      pdf
        .font('Helvetica-Bold')
        .text(`${title} `, { continued: true })
        .font('Helvetica')
        .text(organization);
    };
    drawRows(`${HEADER}\n## Expérience`);
    drawEntry('01/2022 – en cours', 'Cheffe de rang', 'Bouchon Tupin');
    drawEntry('03/2021 – 08/2021', 'Équipière polyvalente', 'Burger King');
    drawRows('## Éducation');
    drawEntry('2020', 'CAP Cuisine', 'Lycée Rabelais');
    drawRows(SKILLS);
  }),

  'text from a France Travail profile': Buffer.from(`${HEADER}
    Expériences
    Cheffe de rang
    Janvier 2022 - En cours (3 ans 2 mois) Bouchon Tupin
    Accueil des clients
    Équipière polyvalente
    Mars 2021 - Août 2021 (6 mois) Burger King
    Formations
    CAP Cuisine
    2020 - CAP, BEP et équivalents
    Lycée Rabelais
    ${SKILLS}`),

  'text without headings for its entries': Buffer.from(`${HEADER}
    Née le 3 mai 2001

    Cheffe de rang chez Bouchon Tupin depuis janvier 2022
    Équipière polyvalente chez Burger King de mars à août 2021
    CAP Cuisine au Lycée Rabelais en 2020
    ${SKILLS}`),

  'a DOCX with the name in the page header and dates after a tab': buildDocx(
    buildParagraphs(`## Expériences
      **Cheffe de rang chez Bouchon Tupin¦Depuis janvier 2022
      Accueil et service
      **Équipière polyvalente chez Burger King¦De mars à août 2021
      ## Formations
      **CAP Cuisine – Lycée Rabelais¦2020
      ${SKILLS}`),
    buildParagraphs(HEADER),
  ),

  'a DOCX laid out as a table of two columns': buildDocx(buildTable([[SIDEBAR, MAIN_COLUMN]])),

  'a DOCX with a table row per entry': buildDocx(
    buildParagraphs(`${HEADER}\n## Expériences`) +
      buildTable([
        ['01/2022 à ce jour\nLyon', '**Cheffe de rang\nBouchon Tupin\n- Service en salle'],
        ['03/2021 à 08/2021\nBron (69)', '**Équipière polyvalente\nBurger King'],
      ]) +
      buildParagraphs('## Formation') +
      buildTable([['Lycée Rabelais', 'CAP Cuisine', '2020']]) +
      buildParagraphs(SKILLS),
  ),

  'text with one bullet per entry': Buffer.from(`CV de Maïwenn KERBRAT
    Lyon (69) - 06 12 34 56 78

    Expériences :
    - Depuis janv. 2022 : Cheffe de rang au Bouchon Tupin à Lyon
    - Mars-août 2021 : Équipière polyvalente, Burger King (Bron)

    Formation :
    - 2020 : CAP Cuisine au Lycée Rabelais

    Compétences : Encaissement, Port du plateau
    Langues : anglais`),

  'text with labelled fields': Buffer.from(`Nom : Kerbrat
    Prénom : Maïwenn
    Ville : Lyon
    Téléphone : +33 (0)6 12 34 56 78

    EXPÉRIENCES
    Poste : Cheffe de rang
    Entreprise : Bouchon Tupin
    Période : 2022-01 – présent
    Poste : Équipière polyvalente
    Entreprise : Burger King
    Période : du 1er mars 2021 au 31 août 2021

    FORMATION
    Diplôme : CAP Cuisine (2020)
    Établissement : Lycée Rabelais

    SAVOIR-FAIRE
    Encaissement | Port du plateau | Anglais`),
};

test.each(Object.entries(LAYOUTS))('reads %s', async (_name, document) => {
  expect(await parseDocument(await document)).toMatchObject(EXPECTED_DRAFT);
});

test('a bullet that wraps in a PDF is one line of the description', async () => {
  const draft = await parseDocument(await LAYOUTS['a PDF with a right sidebar']);
  expect(draft.experiences[0].description.split('\n')).toEqual([
    '• Service de quarante couverts, midi et soir, et conseil sur les vins de la vallée du Rhône',
    '• Employée du mois en 2023',
  ]);
});

test('an employer and a title side by side are both read', async () => {
  const document = await buildPdf((pdf) =>
    drawColumn(
      pdf,
      { edges: [30, 170, 570] },
      `## Expérience
      **Club Med ¦ **Réceptionniste
      Tignes ¦ Accueil des clients
      2020 - 2022`,
    ),
  );
  expect((await parseDocument(document)).experiences).toMatchObject([
    { title: 'Réceptionniste', employer: 'Club Med' },
  ]);
});

test('a given name below a larger surname is the first name', async () => {
  const document = await buildPdf((pdf) =>
    pdf.fontSize(28).text('MOREAU').fontSize(20).text('Apolline').fontSize(10).text('Toulouse'),
  );
  expect((await parseDocument(document)).first_name).toBe('Apolline');
});
