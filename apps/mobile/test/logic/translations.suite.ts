import { en } from '@/lib/i18n/en';
import { fr } from '@/lib/i18n/fr';

function listTexts(tree: object): string[] {
  return Object.values(tree).flatMap((value) =>
    typeof value === 'string' ? value : listTexts(value),
  );
}

test.each([
  ['a no-break space before ? ! : ; % and »', /[^\u00a0][?!;%»]|[^\u00a0\d]:/],
  ['a no-break space after «', /«[^\u00a0]/],
  ['typographic quotes and ellipses', /['"“”]|\.\.\./],
])('French texts have %s', (_rule, violationPattern) => {
  expect(listTexts(fr).filter((text) => violationPattern.test(text))).toEqual([]);
});

test('both languages interpolate the same variables', () => {
  const listVariables = (tree: object) => listTexts(tree).join().match(/{{\w+/g)?.sort();
  expect(listVariables(fr)).toEqual(listVariables(en));
});
