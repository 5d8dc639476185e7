export function LandlordFormScreen(): null {
  return null;
}
