export function ReportListScreen(): null {
  return null; // TODO
}
