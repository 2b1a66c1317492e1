export const availabilityMigration = ``;
