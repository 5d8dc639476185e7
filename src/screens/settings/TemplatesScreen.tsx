export function TemplatesScreen(): null {
  return null;
}
