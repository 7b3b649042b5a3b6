export function NcrFormScreen(): null {
  return null; // TODO
}
