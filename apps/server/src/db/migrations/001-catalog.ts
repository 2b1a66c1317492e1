export const catalogMigration = `
  create table sectors (
    id integer primary key,
    name text not null
  );

  create table activities (
    id integer primary key,
    sector_id integer not null references sectors,
    name text not null
  );

  create table cities (
    id integer primary key,
    name text not null,
    country text not null,
    lat double precision not null,
    lng double precision not null
  );
`;
