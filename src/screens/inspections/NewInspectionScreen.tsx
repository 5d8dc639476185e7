export function NewInspectionScreen(): null {
  return null;
}
