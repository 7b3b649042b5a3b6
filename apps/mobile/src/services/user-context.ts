import type { User } from '@field-reporting/domain/auth';
import type { ApiClient } from '../api/api-client';
import type { Database } from '../database/user-database';
import type { ServiceAdapters } from '../platform/service-adapters';

/** Everything that belongs to one signed-in user. Service functions take it as their first parameter. */
export interface UserContext {
  user: User;
  database: Database;
  api: ApiClient;
  adapters: ServiceAdapters;
  /** Makes screens read the database again. Call it after a commit. */
  notifyChange: () => void;
}
