export function InspectionListScreen(): null {
  return null;
}
