export const chatMigration = ``;
