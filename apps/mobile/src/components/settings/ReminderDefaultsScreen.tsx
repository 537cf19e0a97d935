export function ReminderDefaultsScreen(): null {
  return null;
}
