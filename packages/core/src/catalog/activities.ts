import type { Activity, Sector } from './activity-types';
import { AGRICULTURE } from './data/sectors/agriculture';
import { BEAUTY_SPORT } from './data/sectors/beauty-sport';
import { CARE } from './data/sectors/care';
import { CLEANING_SECURITY } from './data/sectors/cleaning-security';
import { COMMUNICATION } from './data/sectors/communication';
import { CONSTRUCTION_INDUSTRY } from './data/sectors/construction-industry';
import { EVENTS_LEISURE } from './data/sectors/events-leisure';
import { FASHION } from './data/sectors/fashion';
import { HOTEL_CATERING } from './data/sectors/hotel-catering';
import { IT } from './data/sectors/it';
import { OFFICE } from './data/sectors/office';
import { RETAIL } from './data/sectors/retail';
import { TRANSPORT_LOGISTICS } from './data/sectors/transport-logistics';

export type { Activity, Sector };

/** In display order: the sectors with the most hourly work come first. */
const SECTOR_DEFINITIONS = [
  HOTEL_CATERING,
  RETAIL,
  EVENTS_LEISURE,
  TRANSPORT_LOGISTICS,
  CLEANING_SECURITY,
  CARE,
  BEAUTY_SPORT,
  FASHION,
  OFFICE,
  CONSTRUCTION_INDUSTRY,
  AGRICULTURE,
  COMMUNICATION,
  IT,
];

export const SECTORS: readonly Sector[] = SECTOR_DEFINITIONS.map(({ id, name }) => ({ id, name }));

/** Grouped by sector, in the order of `SECTORS`. */
export const ACTIVITIES: readonly Activity[] = SECTOR_DEFINITIONS.flatMap((sector) =>
  sector.activities.map((activity) => ({ ...activity, sectorId: sector.id })),
);

const ACTIVITIES_BY_ID = new Map(ACTIVITIES.map((activity) => [activity.id, activity]));

export function findActivity(id: number): Activity | undefined {
  return ACTIVITIES_BY_ID.get(id);
}
