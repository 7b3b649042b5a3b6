import * as v from 'valibot';

function isMissingValue(issue: v.GenericIssue): boolean {
  const value = issue.path?.at(-1)?.value;
  return value === null || value === undefined || issue.type === 'min_length';
}

/** Relaxes `rules` for a draft, which accepts values that are absent or unfinished, but not wrong ones. */
export function createDraftRules(rules: v.GenericSchema): v.GenericSchema {
  return v.pipe(
    v.unknown(),
    v.rawCheck(({ dataset, config, addIssue }) => {
      const { issues = [] } = v.safeParse(rules, dataset.value, { lang: config.lang });
      for (const { message, path } of issues.filter((issue) => !isMissingValue(issue))) addIssue({ message, path });
    }),
  );
}
