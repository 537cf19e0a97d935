import { useEffect, useState } from "react";

import type { Wish, WishOccasion } from "@candleday/domain/wish/wish";

import { useAppContext } from "../../runtime/useAppContext";
import { useWishes } from "../common/useWishes";

type WishList = {
  occasion: WishOccasion;
  setOccasion: (occasion: WishOccasion) => void;
  wishes: Wish[];
};

export function useWishList(): WishList {
  const { dataStore } = useAppContext();
  const [occasion, setOccasion] = useState<WishOccasion>("birthday");
  const wishes = useWishes().filter((wish) => wish.occasion === occasion);

  // A wish saved under another occasion would otherwise seem to have vanished.
  useEffect(
    () =>
      dataStore.subscribe((data, previousData) => {
        const savedWish = data.wishes.find((wish) => !previousData.wishes.includes(wish));
        if (savedWish) setOccasion(savedWish.occasion);
      }),
    [dataStore],
  );

  return { occasion, setOccasion, wishes };
}
