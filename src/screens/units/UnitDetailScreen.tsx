export function UnitDetailScreen(): null {
  return null;
}
