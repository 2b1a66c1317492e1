export const notificationsMigration = ``;
