export function ImportSourcesScreen(): null {
  return null;
}
