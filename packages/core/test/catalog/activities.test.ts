import { describe, expect, it } from 'vitest';
import { ACTIVITIES, SECTORS, findActivity } from '../../src/catalog/activities';
import { searchActivities } from '../../src/catalog/activity-search';
import { LOCALES } from '../../src/locale';

describe('activities', () => {
  it('finds Waiter by id 1', () => {
    expect(findActivity(1)).toMatchObject({
      sectorId: 1,
      name: { fr: 'Serveur(se)', en: 'Waiter' },
      frenchForms: { masculine: 'Serveur', feminine: 'Serveuse' },
    });
  });

  it('finds nothing for an unknown id', () => {
    expect(findActivity(0)).toBeUndefined();
  });

  it('keeps every sector and activity id', async () => {
    const lines = [
      ...SECTORS.map(({ id, name }) => `sector ${id} ${name.en}\n`),
      ...ACTIVITIES.map(({ id, name }) => `activity ${id} ${name.en}\n`),
    ];
    await expect(lines.join('')).toMatchFileSnapshot('snapshots/activity-ids.txt');
  });

  it.each([
    ['sector id', SECTORS.map(({ id }) => id)],
    ['activity id', ACTIVITIES.map(({ id }) => id)],
    ['French name', ACTIVITIES.map(({ name }) => name.fr)],
    ['English name', ACTIVITIES.map(({ name }) => name.en)],
  ])('repeats no %s', (_field, values) => {
    expect(new Set<unknown>(values).size).toBe(values.length);
  });

  it('keeps names within 32 characters', () => {
    const names = ACTIVITIES.flatMap(({ name }) => Object.values(name));
    expect(names.filter((name) => name.length > 32)).toEqual([]);
  });

  it('suggests at least eight distinct skills for each activity', () => {
    expect(ACTIVITIES.filter(({ skillIds }) => new Set(skillIds).size < 8)).toEqual([]);
  });
});

describe('searchActivities', () => {
  it.each([
    ['serveuse', 'Waiter'],
    ['  SERVEURS ', 'Waiter'],
    ['serv', 'Waiter'],
    ['waitress', 'Waiter'],
    ['Serveur(se) H/F', 'Waiter'],
    ['cuisinier·ère', 'Cook'],
    ['cuisiniere', 'Cook'],
    ['chef', 'Chef'],
    ['chef rang', 'Head waiter'],
    ['hotesse de caisse', 'Cashier'],
    ['hôtesse d’accueil', 'Office receptionist'],
    ['femme de menage', 'Cleaner'],
    ['aide a d', 'Home carer'],
    ['aide soignante', 'Healthcare assistant'],
    ['vendeuse en pret a porter', 'Fashion sales assistant'],
    ['agent de secu', 'Security guard'],
    ['manoeuvre', 'Labourer'],
    ['nounou', 'Babysitter'],
    ['dj', 'DJ'],
  ])('ranks first for "%s": %s', (query, expected) => {
    expect(searchActivities(query, 'fr')[0]?.name.en).toBe(expected);
  });

  it.each(LOCALES)('ranks each activity first for each of its names in locale %s', (locale) => {
    for (const activity of ACTIVITIES) {
      for (const name of Object.values({ ...activity.name, ...activity.frenchForms })) {
        expect(searchActivities(name, locale)[0]?.id, name).toBe(activity.id);
      }
    }
  });

  it('prefers names in the given locale', () => {
    expect(searchActivities('co', 'en')[0]?.name.en).toBe('Cook');
    expect(searchActivities('co', 'fr')[0]?.name.en).toBe('Commis chef');
  });

  it('lists a whole sector by its name', () => {
    const expected = ACTIVITIES.filter(({ sectorId }) => sectorId === 1);
    expect(searchActivities('hotellerie', 'fr')).toEqual(expected);
  });

  it('returns every activity for an empty query', () => {
    expect(searchActivities('  ', 'en')).toEqual(ACTIVITIES);
  });

  it.each(['astronaute', '*', '寿司'])('returns nothing for "%s"', (query) => {
    expect(searchActivities(query, 'fr')).toEqual([]);
  });
});
