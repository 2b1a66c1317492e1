export interface CatalogTables {
  sectors: { id: number; name: string };
  activities: { id: number; sector_id: number; name: string };
  cities: { id: number; name: string; country: string; lat: number; lng: number };
}
