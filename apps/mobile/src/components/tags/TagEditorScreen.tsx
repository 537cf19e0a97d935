export function TagEditorScreen(): null {
  return null;
}
