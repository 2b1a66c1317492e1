export const insightsMigration = ``;
