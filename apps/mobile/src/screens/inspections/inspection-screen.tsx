export function InspectionScreen(): null {
  return null; // TODO
}
