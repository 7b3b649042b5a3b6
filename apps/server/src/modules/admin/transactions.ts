import { writeToProject } from '../../database/change-sequence';
import type { Database } from '../../database/database';

/** A transaction that holds one project's counter. */
export interface ProjectWrite {
  transaction: Database;
  projectId: string;
  changeSequence: number;
}

/** A transaction that holds an organisation's row and the counters of all its projects. */
export interface OrganisationWrite {
  transaction: Database;
  orgId: string;
  /** The admin whom the access log names, or null for the command line. */
  actorId: string | null;
}

/** Runs writes to one project's locations, plans and weather in one transaction. */
export function editProject<Result>(
  database: Database,
  projectId: string,
  writeRows: (write: ProjectWrite) => Promise<Result>,
): Promise<Result> {
  return writeToProject(database, projectId, (transaction, changeSequence) =>
    writeRows({ transaction, projectId, changeSequence }),
  );
}

/**
 * Runs writes to accounts and memberships in one transaction. The organisation's lock serialises two admins
 * who demote each other. An account can be in any project, so every counter is locked
 * first, in id order, which lets `writeRows` advance them in any order without a deadlock.
 */
export function editOrganisation<Result>(
  database: Database,
  actor: { orgId: string; userId: string | null },
  writeRows: (write: OrganisationWrite) => Promise<Result>,
): Promise<Result> {
  const { orgId } = actor;
  return database.transaction().execute(async (transaction) => {
    await transaction.selectFrom('organisations').select('id').where('id', '=', orgId).forNoKeyUpdate().execute();
    await transaction
      .selectFrom('projectCounters')
      .select('projectId')
      .where('projectId', 'in', transaction.selectFrom('projects').select('id').where('orgId', '=', orgId))
      .orderBy('projectId')
      .forNoKeyUpdate()
      .execute();
    return writeRows({ transaction, orgId, actorId: actor.userId });
  });
}
