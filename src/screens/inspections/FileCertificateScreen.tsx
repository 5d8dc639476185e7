export function FileCertificateScreen(): null {
  return null;
}
