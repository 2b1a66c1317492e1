import { describe, expect, it } from 'vitest';
import { SKILL_LABELS } from '../../src/catalog/skill-labels';
import {
  getSkillKey,
  isCertificate,
  listSuggestedSkills,
  searchSkills,
  translateSkill,
} from '../../src/catalog/skills';

const WAITER_ID = 1;
const BARTENDER_ID = 4;

const labelEntries = Object.entries(SKILL_LABELS).flatMap(([id, labels]) =>
  Object.values(labels).map((label) => ({ id, label })),
);

describe('suggested skills', () => {
  it('keeps every stored key and its labels', async () => {
    const lines = Object.entries(SKILL_LABELS).map(([id, { fr, en }]) => `${id} | ${fr} | ${en}\n`);
    await expect(lines.sort().join('')).toMatchFileSnapshot('snapshots/skill-keys.txt');
  });

  it('maps each label to its own skill only', () => {
    expect(labelEntries.filter(({ id, label }) => getSkillKey(label) !== id)).toEqual([]);
  });

  it('keeps labels within 40 characters', () => {
    expect(labelEntries.filter(({ label }) => label.length > 40)).toEqual([]);
  });

  it('uses ids that cannot carry the custom prefix', () => {
    expect(labelEntries.filter(({ id }) => !/^[a-z0-9-]+$/.test(id))).toEqual([]);
  });
});

describe('getSkillKey', () => {
  it.each(['Gestion des allergènes', ' GESTION  DES ALLERGENES ', 'allergen awareness'])(
    'gives the suggested key for "%s"',
    (label) => {
      expect(getSkillKey(label)).toBe('allergens');
    },
  );

  it('folds a custom label', () => {
    expect(getSkillKey(' Flambage  à la Poêle')).toBe('custom:flambage a la poele');
  });

  it.each(['allergens', 'constructor', 'c++', 'c#'])('keeps "%s" a custom skill', (label) => {
    expect(getSkillKey(label)).toBe(`custom:${label}`);
  });
});

describe('translateSkill', () => {
  it('translates a suggested skill in both directions', () => {
    expect(translateSkill('service en salle', 'en')).toBe('Table service');
    expect(translateSkill('Driving licence (B)', 'fr')).toBe('Permis B');
  });

  it('returns a custom label unchanged', () => {
    expect(translateSkill('Flambage  à la Poêle', 'en')).toBe('Flambage  à la Poêle');
  });
});

describe('isCertificate', () => {
  it.each(['haccp', 'CACES 3', 'BAFA', 'SSIAP 1', 'permis B'])('is true for "%s"', (label) => {
    expect(isCertificate(label)).toBe(true);
  });

  it.each(['Cocktails', 'Flambage'])('is false for "%s"', (label) => {
    expect(isCertificate(label)).toBe(false);
  });
});

describe('listSuggestedSkills', () => {
  it('interleaves the activities', () => {
    expect(listSuggestedSkills([WAITER_ID, BARTENDER_ID], 'fr').slice(0, 4)).toEqual([
      'Service en salle',
      'Cocktails',
      'Prise de commande',
      'Service au bar',
    ]);
  });

  it('lists a shared skill once', () => {
    const labels = listSuggestedSkills([WAITER_ID, BARTENDER_ID], 'en');
    expect(labels.filter((label) => label === 'Cash handling')).toHaveLength(1);
  });

  it('ignores an unknown activity', () => {
    expect(listSuggestedSkills([0], 'en')).toEqual([]);
  });
});

describe('searchSkills', () => {
  it.each([
    ['permis', 'Permis B'],
    ['permis d', 'Permis D'],
    ['permis de conduire', 'Permis B'],
    ['hygiene alim', 'HACCP'],
    ['ENGL', 'Anglais'],
  ])('ranks first for "%s": %s', (query, expected) => {
    expect(searchSkills(query, 'fr', 1)).toEqual([expected]);
  });

  it('stops at the limit', () => {
    expect(searchSkills('caces', 'en', 3)).toEqual(['CACES 1', 'CACES 3', 'CACES 5']);
  });
});
