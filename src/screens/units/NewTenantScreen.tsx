export function NewTenantScreen(): null {
  return null;
}
