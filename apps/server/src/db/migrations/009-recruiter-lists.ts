export const recruiterListsMigration = ``;
