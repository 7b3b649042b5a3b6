import { serverDatabase } from './server';

/** Returns the content of the project's only report of `type`, as the server stored it. */
export async function getServerContent(project, type) {
  const { content } = await serverDatabase
    .selectFrom('reports')
    .innerJoin('reportRevisions', 'reportRevisions.reportId', 'reports.id')
    .select('content')
    .where('reports.projectId', '=', project.id)
    .where('reports.type', '=', type)
    .executeTakeFirstOrThrow();
  return content;
}
