import { expect, test } from 'vitest';
import { findPeriod } from '../../src/features/cv-import/vocabulary/periods';

test.each([
  ["janv. 2022 – aujourd'hui", '2022-01', null],
  ['Since May 2024', '2024-05', null],
  ['Depuis le 3 février 2020', '2020-02', null],
  ['January 2019 to Present', '2019-01', null],
  ['03/2021 - 08/2021', '2021-03', '2021-08'],
  ['03.2021-08.2021', '2021-03', '2021-08'],
  ['09/19 - 06/21', '2019-09', '2021-06'],
  ['2021-03-15 – 2021-08-31', '2021-03', '2021-08'],
  ['2021/03/15 – 2021/08/31', '2021-03', '2021-08'],
  ['du 05/07/2021 au 28/08/2021', '2021-07', '2021-08'],
  ['06/25/2021 - 08/28/2021', '2021-06', '2021-08'],
  ['DÉCEMBRE 2019 À AOÛT 2020', '2019-12', '2020-08'],
  ['juillet et aout 2021', '2021-07', '2021-08'],
  ['Novembre – février 2023', '2022-11', '2023-02'],
  ["Sept '19 – Jun '21", '2019-09', '2021-06'],
  ['Juin 2022', '2022-06', '2022-06'],
])('reads the months of "%s"', (text, start_month, end_month) => {
  expect(findPeriod(text)).toEqual({
    period: { start_month, end_month, has_approximate_dates: false },
    textBefore: '',
    textAfter: '',
  });
});

test.each([
  ['Été 2023', '2023-06', '2023-08'],
  ['Summer 2023', '2023-06', '2023-08'],
  ['Étés 2021 et 2022', '2021-06', '2022-08'],
  ['Saison d’hiver 2022-2023', '2022-12', '2023-03'],
  ['2019/2021', '2019-01', '2021-12'],
  ['2019-21', '2019-01', '2021-12'],
  ['2019 – Present', '2019-01', null],
])('marks the months of "%s" as approximate', (text, start_month, end_month) => {
  expect(findPeriod(text)?.period).toEqual({ start_month, end_month, has_approximate_dates: true });
});

test.each(['69003 Lyon', '120 couverts', '06 12 34 56 78', 'Marseille 13'])(
  'finds no period in "%s"',
  (text) => {
    expect(findPeriod(text)).toBeUndefined();
  },
);

test('a period that ends before it starts is unknown', () => {
  expect(findPeriod('08/2021 - 03/2020')?.period).toMatchObject({
    start_month: null,
    end_month: null,
  });
});
