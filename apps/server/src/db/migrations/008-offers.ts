export const offersMigration = ``;
