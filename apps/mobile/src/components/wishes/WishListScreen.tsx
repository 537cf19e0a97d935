export function WishListScreen(): null {
  return null;
}
