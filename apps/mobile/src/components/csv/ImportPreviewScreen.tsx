export function ImportPreviewScreen(): null {
  return null;
}
