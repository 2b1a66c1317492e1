import { expect, test } from 'vitest';
import { maskContactDetails } from '../../src/features/candidates/mask-contact-details';

test.each([
  '06 12 34 56 78',
  '0612345678',
  '06.12.34.56.78',
  '06-12-34-56-78',
  '06/12/34/56/78',
  '06 - 12 - 34 - 56 - 78',
  '06\u00a012\u00a034\u00a056\u00a078',
  '0 612 345 678',
  '+33 6 12 34 56 78',
  '+33 (0)6 12 34 56 78',
  '0033612345678',
  '+32 470 12 34 56',
  '(+33) 6 12 34 56 78',
  '+1 (415) 555-2671',
  '33612345678',
  '6 12 34 56 78',
  '06.2012.3456',
  '０６１２３４５６７８',
  '＋３３ ６１２ ３４５ ６７８',
  'inès.martin+job@example.co.uk',
  'ines @ example.com',
  'ines(at)example.com',
  'ines @ gmail . com',
  'ines＠gmail.com',
])('masks %s', (contactDetail) => {
  expect(maskContactDetails(`Contact : ${contactDetail}, merci.`)).toBe('Contact : •••, merci.');
});

test.each([
  ['tel0612345678', 'tel•••'],
  ['tel0612 345 678', 'tel•••'],
  ['03/2021 0612 345 678', '03/2021 •••'],
  ['+33 6 12 34 56 78 24h/24', '••• 24h/24'],
  ['ines@gmail.com. Merci', '•••. Merci'],
  ['ｔｅｌ：０６１２３４５６７８！', 'ｔｅｌ：•••！'],
  ['0612345678 0798765432', '••• •••'],
  ['depuis 2019 06 12 34 56 78', 'depuis 2019 •••'],
  ['06 12 34 56 78 24h/24', '••• 24h/24'],
])('masks the contact detail next to other text in "%s"', (text, expected) => {
  expect(maskContactDetails(text)).toBe(expected);
});

test.each([
  '03/2021 - 08/2021',
  '03/2021 - 2022',
  '2018-2019, 2020-2021',
  'du 01.06.2023 au 30.09.2023',
  '1 800 € brut, 120 couverts, 35 h',
  'CACES R489 1-3-5',
  '09:00-12:00 14:00-18:00',
  '09.00-12.00 14.00-18.00',
  '01.06.2023 - 30.09.2023',
  '01/06/23 - 30/09/23',
  '01/06 - 30/09/2023',
  '01-15/06/2023',
  'Bac+2 2018-2020',
  'Bac +3 (09/2018 - 06/2021)',
  '8 000 - 10 000 €',
  '+10 000 000 de vues',
  'Serveur @ Flunch. Puis barman',
])('leaves "%s" unchanged', (text) => {
  expect(maskContactDetails(text)).toBe(text);
});

// A quadratic pattern would exceed the test's timeout on a text of this length.
test.each(['1', '1 ', 'a.', 'a@'])('masks a number after 300,000 repetitions of "%s"', (unit) => {
  const prefix = unit.repeat(300_000);
  expect(maskContactDetails(`${prefix}, 0612 345 678`).slice(prefix.length)).toBe(', •••');
});
