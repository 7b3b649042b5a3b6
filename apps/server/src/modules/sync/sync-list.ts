import type { Permission } from '@field-reporting/domain/permissions';
import type { RawBuilder } from 'kysely';
import type { Database } from '../../database/database';
import type { Member } from '../auth/caller';

/** Describes one list that phones sync. The conditions are SQL over a row of `table`. */
export interface SyncList {
  table: string;
  idColumn: string;
  requiredPermission?: Permission;
  /** Rows that the member sees now. */
  isVisible(member: Member): RawBuilder<boolean>;
  /** Rows that the member sees or ever saw. No other row's id reaches them. */
  wasEverVisible(member: Member): RawBuilder<boolean>;
  /** Rows that a first sync includes: those from `fromDate` onward, and those still open. */
  isInFirstSync(fromDate: string): RawBuilder<boolean>;
  loadItems(database: Database, member: Member, ids: string[]): Promise<{ id: string }[]>;
}
