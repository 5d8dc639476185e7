export function DocumentViewerScreen(): null {
  return null;
}
