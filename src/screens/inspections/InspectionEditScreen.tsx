export function InspectionEditScreen(): null {
  return null;
}
