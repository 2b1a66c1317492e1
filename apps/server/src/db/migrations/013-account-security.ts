export const accountSecurityMigration = ``;
