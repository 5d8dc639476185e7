export function UnitFormScreen(): null {
  return null;
}
