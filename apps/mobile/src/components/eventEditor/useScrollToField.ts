import { type RefObject, useRef } from "react";
import { Keyboard, type LayoutChangeEvent } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";

import type { FieldName } from "./useEventForm";

// Keeps the preceding field in view, so the user does not lose their position in the form.
const TOP_MARGIN = 180;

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
      Keyboard.dismiss();
      // The error messages change the layout, so the scroll waits for their frame.
      requestAnimationFrame(() => {
        const offset = Math.min(...fields.map((field) => offsetsRef.current.get(field) ?? 0));
        scrollRef.current?.scrollTo({
          y: Math.max(0, offset - TOP_MARGIN),
          animated: !isMotionReduced,
        });
      });
    },
  };
}
