export function DailyHseFormScreen(): null {
  return null; // TODO
}
