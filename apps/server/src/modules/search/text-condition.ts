import { listSearchWords } from '@field-reporting/domain/reports/search-text';
import { normalizeText } from '@field-reporting/domain/text';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database';
import { isReportNumberPart, parseReportNumber } from '../reports/report-numbers';

interface Author {
  id: string;
  displayName: string;
}

/** Includes former members, whose reports remain. */
function listAuthors(database: Database, projectId: string): Promise<Author[]> {
  return database
    .selectFrom('projectMemberships')
    .innerJoin('users', 'users.id', 'projectMemberships.userId')
    .select(['id', 'displayName'])
    .where('projectId', '=', projectId)
    .execute();
}

/** An alternative is added only where it can match, because an `or` across two tables cannot use the trigram index. */
function buildWordCondition(word: string, authors: Author[]): RawBuilder<boolean> {
  const pattern = `%${word.replace(/[\\%_]/g, '\\$&')}%`;
  const authorIds = authors.filter((author) => normalizeText(author.displayName).includes(word)).map(({ id }) => id);

  const alternatives = [sql`report_revisions.search_text like ${pattern}`];
  if (isReportNumberPart(word)) alternatives.push(sql`reports.report_number ilike ${pattern}`);
  if (authorIds.length > 0) alternatives.push(sql`reports.author_id = any(${authorIds})`);
  return sql`(${sql.join(alternatives, sql` or `)})`;
}

/** Returns the conditions under which a report and its current revision match `text`. */
export async function buildTextConditions(
  database: Database,
  projectId: string,
  text: string,
): Promise<RawBuilder<boolean>[]> {
  const reportNumber = parseReportNumber(text);
  if (reportNumber) return [sql`reports.report_number = ${reportNumber}`];

  const authors = await listAuthors(database, projectId);
  return listSearchWords(text).map((word) => buildWordCondition(word, authors));
}
