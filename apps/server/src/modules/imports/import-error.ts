import type { ImportIssue } from '@field-reporting/domain/imports';
import type { Locale } from '@field-reporting/domain/locale';
import type { Message } from './messages';

type Issue = Omit<ImportIssue, 'message'> & { message: Message };

/** The reasons why a file cannot be imported. */
export class ImportError extends Error {
  constructor(readonly issues: Issue[]) {
    super(`Import refused with ${issues.length} issue(s). First issue: ${issues[0]?.message.en}`);
  }

  translateIssues(locale: Locale): ImportIssue[] {
    return this.issues.map((issue) => ({ ...issue, message: issue.message[locale] }));
  }
}

export function createImportError(message: Message, details: Omit<Issue, 'message'> = {}): ImportError {
  return new ImportError([{ ...details, message }]);
}

/** Runs `parse`, and adds `position` to the issues that it throws. */
export function parseAtPosition<Result>(position: Pick<Issue, 'rowNumber' | 'column'>, parse: () => Result): Result {
  try {
    return parse();
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    throw new ImportError(error.issues.map((issue) => ({ ...position, ...issue })));
  }
}

/** Like `items.map`, but continues after an ImportError and then throws the issues of all items together. */
export function mapCollectingIssues<Item, Result>(items: Item[], convertItem: (item: Item) => Result): Result[] {
  const results: Result[] = [];
  const issues: Issue[] = [];
  for (const item of items) {
    try {
      results.push(convertItem(item));
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      issues.push(...error.issues);
    }
  }
  if (issues.length > 0) throw new ImportError(issues);
  return results;
}
