import { selectReports } from '../../../server/src/modules/reports/report-repository';
import { serverDatabase } from './server';

/** Returns the content of the project's only report of `type`, as the server stored it. */
export async function getServerContent(project, type) {
  const report = await selectReports(serverDatabase)
    .where('reports.projectId', '=', project.id)
    .where('reports.type', '=', type)
    .executeTakeFirstOrThrow();
  return report.content;
}
