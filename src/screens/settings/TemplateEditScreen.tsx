export function TemplateEditScreen(): null {
  return null;
}
