export function ContactsImportScreen(): null {
  return null;
}
