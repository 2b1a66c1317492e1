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
  'inès.martin+job@example.co.uk',
  'ines @ example.com',
  'ines(at)example.com',
])('masks %s', (contactDetail) => {
  expect(maskContactDetails(`Contact : ${contactDetail}, merci.`)).toBe('Contact : •••, merci.');
});

test.each([
  ['tel0612345678', 'tel•••'],
  ['0612345678 0798765432', '••• •••'],
  ['depuis 2019 06 12 34 56 78', 'depuis 2019 •••'],
  ['06 12 34 56 78 24h/24', '••• 24h/24'],
])('masks the number next to other text in "%s"', (text, expected) => {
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
])('leaves "%s" unchanged', (text) => {
  expect(maskContactDetails(text)).toBe(text);
});
