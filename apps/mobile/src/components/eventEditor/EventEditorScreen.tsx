export function EventEditorScreen(): null {
  return null;
}
