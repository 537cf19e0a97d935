export function TagListScreen(): null {
  return null;
}
