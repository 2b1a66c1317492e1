export const moderationMigration = ``;
