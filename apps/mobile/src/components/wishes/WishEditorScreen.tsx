export function WishEditorScreen(): null {
  return null;
}
