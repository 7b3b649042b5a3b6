export type AccessLogTables = Record<never, never>; // TODO
