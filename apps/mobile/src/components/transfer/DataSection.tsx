export function DataSection(): null {
  return null;
}
