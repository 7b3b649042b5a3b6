export function WorkLogFormScreen(): null {
  return null; // TODO
}
