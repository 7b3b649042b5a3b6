/** Queries whose key starts with this are read again after every write. */
export const LOCAL_QUERY_KEY = 'local';
