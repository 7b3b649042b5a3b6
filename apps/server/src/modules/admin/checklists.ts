import type { Checklist, ChecklistInput } from '@field-reporting/domain/admin/inspections';
import type { Database } from '../../database/database';
import { NOT_FOUND } from '../../http/errors';
import { handleDuplicate, NAME_TAKEN } from './errors';
import { requireRows } from './references';
import type { ProjectWrite } from './transactions';

/** Includes archived checklists. */
export function listChecklists(database: Database, projectId: string): Promise<Checklist[]> {
  return database
    .selectFrom('checklists')
    .select(['id', 'name', 'pointLabels', 'isArchived'])
    .where('projectId', '=', projectId)
    .execute();
}

export async function createChecklist(
  { transaction, projectId }: ProjectWrite,
  input: ChecklistInput,
): Promise<string> {
  const { id } = await transaction
    .insertInto('checklists')
    .values({ ...input, projectId })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(handleDuplicate(NAME_TAKEN, `name "${input.name}" belongs to another checklist`));
  return id;
}

/** Inspections that are already planned keep their own copy of the points. */
export async function updateChecklist(
  { transaction, projectId }: ProjectWrite,
  checklistId: string,
  input: ChecklistInput,
): Promise<void> {
  const rows = await transaction
    .updateTable('checklists')
    .set(input)
    .where('projectId', '=', projectId)
    .where('id', '=', checklistId)
    .returning('id')
    .execute()
    .catch(handleDuplicate(NAME_TAKEN, `name "${input.name}" belongs to another checklist`));
  requireRows(rows, [checklistId], NOT_FOUND);
}
