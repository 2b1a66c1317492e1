import { ACTIVITIES, SECTORS } from '@onhand/core/catalog/activities';
import { listCities } from '@onhand/core/catalog/cities';
import { sql } from 'kysely';
import { selectJsonRows } from './bulk';
import type { Database } from './database';

/** Upserts the bundled catalogue. Rows that left it stay, since CVs may refer to them. */
export async function loadCatalog(db: Database): Promise<void> {
  const sectors = SECTORS.map(({ id, name }) => ({ id, name: name.en }));
  await sql`
    insert into sectors ${selectJsonRows('sectors', sectors)}
    on conflict (id) do update set name = excluded.name`.execute(db);

  const activities = ACTIVITIES.map(({ id, sectorId, name }) => ({
    id,
    sector_id: sectorId,
    name: name.en,
  }));
  await sql`
    insert into activities ${selectJsonRows('activities', activities)}
    on conflict (id) do update set sector_id = excluded.sector_id, name = excluded.name`.execute(
    db,
  );

  const cities = listCities().map(({ id, name, country, latitude, longitude }) => ({
    id,
    name,
    country,
    lat: latitude,
    lng: longitude,
  }));
  await sql`
    insert into cities ${selectJsonRows('cities', cities)}
    on conflict (id) do update
      set name = excluded.name, country = excluded.country, lat = excluded.lat, lng = excluded.lng
      where cities is distinct from excluded`.execute(db);
}
