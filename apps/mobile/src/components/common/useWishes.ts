import { useMemo } from "react";

import type { Wish, WishOccasion } from "@candleday/domain/wish/wish";

import bundledWishes from "../../../assets/wishes.json";
import { useAppData } from "../../runtime/useAppContext";

const BUILT_IN_WISHES: Wish[] = bundledWishes.map((wish) => ({
  ...wish,
  occasion: wish.occasion as WishOccasion,
  builtIn: true,
}));

/** Returns the user's wishes, newest first, then the built-in ones. */
export function useWishes(): Wish[] {
  const userWishes = useAppData((data) => data.wishes);
  return useMemo(() => [...userWishes].reverse().concat(BUILT_IN_WISHES), [userWishes]);
}
