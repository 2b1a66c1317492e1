export type RecruiterListTables = Record<never, never>;
