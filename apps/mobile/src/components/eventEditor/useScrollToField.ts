import { type RefObject, useRef } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";

import type { FieldName } from "./useEventForm";

const TOP_MARGIN = 12;

type FieldScroller = {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** Returns the `onLayout` handler of the section that holds `fields`. */
  trackFields: (...fields: FieldName[]) => (event: LayoutChangeEvent) => void;
  scrollToFirstField: (fields: FieldName[]) => void;
};

export function useScrollToField(): FieldScroller {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsetsRef = useRef(new Map<FieldName, number>());
  const isMotionReduced = useReducedMotion();
  return {
    scrollRef,
    trackFields:
      (...fields) =>
      ({ nativeEvent }) => {
        for (const field of fields) offsetsRef.current.set(field, nativeEvent.layout.y);
      },
    scrollToFirstField(fields) {
      const offset = Math.min(...fields.map((field) => offsetsRef.current.get(field) ?? 0));
      scrollRef.current?.scrollTo({
        y: Math.max(0, offset - TOP_MARGIN),
        animated: !isMotionReduced,
      });
    },
  };
}
