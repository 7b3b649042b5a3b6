import type { AdminProject, LocationInput } from '@field-reporting/domain/admin/projects';
import type { ImportOptions } from '@field-reporting/domain/imports';
import type { Locale } from '@field-reporting/domain/locale';
import type { Role } from '@field-reporting/domain/permissions';
import type { Database } from '../../../database/database';
import type { OrganisationWrite, ProjectWrite } from '../../admin/transactions';
import type { TableFormat } from '../files/read-table';
import type { Cells, Table } from '../files/table';

export interface ImportContext {
  project: Pick<AdminProject, 'id' | 'timezone'> & { orgId: string };
  locale: Locale;
  fileName?: string;
  options: ImportOptions;
}

/** One record as the import would leave it. */
export interface PlannedRecord<Values> {
  /** The first row that describes the record. */
  rowNumber: number;
  values: Values;
  /** Undefined if the project does not have the record. */
  storedValues: Values | undefined;
  /** The row to update. It can exist without `storedValues`: an archived record, or a new member's account. */
  storedId?: string;
}

export interface ImportPlan<Key extends string = string, Values = unknown> {
  records: PlannedRecord<Values>[];
  /** Returns the text that the preview shows. */
  formatValues(values: Values): Cells<Key>;
  saveRecords(write: OrganisationWrite & ProjectWrite, records: PlannedRecord<Values>[]): Promise<void>;
}

/** Records of the project for a template's example to name, so that the template imports as it is. */
export interface TemplateExamples {
  locale: Locale;
  date: string;
  member: { displayName: string; email: string | null; role: Role };
  location: LocationInput;
}

export interface Importer<Key extends string = string, Values = unknown> extends TableFormat<Key> {
  /** Validates the rows and compares them with the stored records. Writes nothing. */
  planImport(database: Database, table: Table<Key>, context: ImportContext): Promise<ImportPlan<Key, Values>>;
  buildTemplateRows(examples: TemplateExamples): Cells<Key>[];
}
