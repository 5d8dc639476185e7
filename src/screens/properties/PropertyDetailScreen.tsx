export function PropertyDetailScreen(): null {
  return null;
}
