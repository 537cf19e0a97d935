import type { Wish } from "@candleday/domain/wish/wish";

import { deleteWishRow, insertWishes, updateWishRow } from "../repositories/wishRepository";
import type { AppContext } from "../runtime/AppContext";

export function addWish(
  { dataStore, services }: AppContext,
  fields: Pick<Wish, "occasion" | "text">,
): Promise<void> {
  return dataStore.update(async (sql, { wishes }) => {
    const wish = { ...fields, id: services.device.createUuid(), builtIn: false };
    await insertWishes(sql, [wish]);
    return { wishes: [...wishes, wish] };
  });
}

export function updateWish({ dataStore }: AppContext, updatedWish: Wish): Promise<void> {
  return dataStore.update(async (sql, { wishes }) => {
    await updateWishRow(sql, updatedWish);
    return { wishes: wishes.map((wish) => (wish.id === updatedWish.id ? updatedWish : wish)) };
  });
}

export function deleteWish({ dataStore }: AppContext, wishId: string): Promise<void> {
  return dataStore.update(async (sql, { wishes }) => {
    await deleteWishRow(sql, wishId);
    return { wishes: wishes.filter(({ id }) => id !== wishId) };
  });
}
