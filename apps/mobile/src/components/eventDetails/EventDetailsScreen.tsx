export function EventDetailsScreen(): null {
  return null;
}
