export const followUpMigration = `select 1`; // TODO
