export function AuditPackScreen(): null {
  return null;
}
