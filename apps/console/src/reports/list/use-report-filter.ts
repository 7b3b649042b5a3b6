import {
  formatReportFilter,
  type ReportFilter,
  ReportFilterSchema,
} from '@field-reporting/domain/reports/report-filter';
import { useSearchParams } from 'react-router';
import * as v from 'valibot';

export interface FilterProps {
  filter: ReportFilter;
  onChange: (filter: ReportFilter) => void;
}

interface ReportFilterState {
  filter: ReportFilter;
  /** The URL has a filter parameter with an invalid value, which `filter` leaves out. */
  hasInvalidParameter: boolean;
  setFilter: (filter: ReportFilter) => void;
}

/** Keeps the list's filter in the URL, under the API's parameter names. */
export function useReportFilter(): ReportFilterState {
  const [searchParams, setSearchParams] = useSearchParams();
  const parameters = Object.keys(ReportFilterSchema.entries)
    .filter((name) => searchParams.get(name))
    .map((name) => [name, name === 'status' ? searchParams.getAll(name) : searchParams.get(name)] as const);
  const validParameters = parameters.filter(([name, value]) => v.is(ReportFilterSchema, { [name]: value }));
  return {
    filter: v.parse(ReportFilterSchema, Object.fromEntries(validParameters)),
    hasInvalidParameter: validParameters.length < parameters.length,
    setFilter: (filter) =>
      setSearchParams(formatReportFilter(filter), { replace: true, preventScrollReset: true, flushSync: true }),
  };
}
