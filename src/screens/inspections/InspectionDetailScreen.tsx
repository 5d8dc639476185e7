export function InspectionDetailScreen(): null {
  return null;
}
