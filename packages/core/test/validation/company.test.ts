import { expect, test } from 'vitest';
import { companyNumberSchema, websiteSchema } from '../../src/validation/company';

test.each([
  ['123456782', '123456782'],
  [' 123 456\u00a0782 ', '123456782'],
  ['123.456.782', '123456782'],
  ['n° siren : 123-456-782', '123456782'],
  ['RCS Saint-Étienne B 123 456 782', '123456782'],
  ['SIRET 123 456 782 00010', '12345678200010'],
  ['356 000 000 00010', '35600000000010'],
])('the company number %j is read as %s', (input, expected) => {
  expect(companyNumberSchema.parse(input)).toBe(expected);
});

test.each(['123456789', '12345678200011', '12345678', '000000000', 'Chez Paul'])(
  'the company number %j is refused',
  (input) => {
    expect(companyNumberSchema.safeParse(input).success).toBe(false);
  },
);

test.each([
  ['www.Example.com', 'https://www.example.com/'],
  ['HTTP://example.com/menu', 'http://example.com/menu'],
  ['café.example.com', 'https://xn--caf-dma.example.com/'],
  ['example.com/@chezpaul', 'https://example.com/@chezpaul'],
])('the website %j is read as %s', (input, expected) => {
  expect(websiteSchema.parse(input)).toBe(expected);
});

test.each([
  'javascript:alert(1)',
  'javascript://example.com/%0aalert(1)',
  'ftp://example.com',
  'https://example.org@example.com',
  'paul@example.com',
  'chez paul',
])('the website %j is refused', (input) => {
  expect(websiteSchema.safeParse(input).success).toBe(false);
});
