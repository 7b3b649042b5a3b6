export const accessLogMigration = `select 1`; // TODO
