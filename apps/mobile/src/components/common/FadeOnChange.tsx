import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { TRANSITION_DURATION_MS } from "../../theme/motion";

const START_OPACITY = 0.35;

type FadeOnChangeProps = { changeKey: string; children: ReactNode };

/** Fades in when `changeKey` changes. Recycled rows cannot have layout animations of their own. */
export function FadeOnChange({ changeKey, children }: FadeOnChangeProps): ReactElement {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const previousKeyRef = useRef(changeKey);
  useLayoutEffect(() => {
    if (changeKey === previousKeyRef.current) return;
    previousKeyRef.current = changeKey;
    opacity.set(START_OPACITY);
    opacity.set(withTiming(1, { duration: TRANSITION_DURATION_MS }));
  }, [changeKey, opacity]);
  return <Animated.View style={[{ flex: 1 }, animatedStyle]}>{children}</Animated.View>;
}
