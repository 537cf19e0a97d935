import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { TRANSITION_DURATION_MS } from "../../theme/motion";

const TIMING = { duration: TRANSITION_DURATION_MS };
const ACTIVATION_DISTANCE = 12;
const PAGING_DISTANCE = 70;
// A quick flick counts as the distance that it would cover in this time.
const PROJECTION_SECONDS = 0.15;

type PageProps = {
  index: number;
  isCurrent: boolean;
  /** The fractional month index at the left edge of the pager. */
  position: SharedValue<number>;
  children: ReactNode;
};

function Page({ index, isCurrent, position, children }: PageProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(index - position.get()) * 100}%` }],
  }));
  // Only the current page is in the layout flow, so it alone sets the pager's height.
  return (
    <Animated.View
      style={[
        { position: isCurrent ? "relative" : "absolute", top: 0, width: "100%" },
        animatedStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}

type MonthPagerProps = {
  monthIndex: number;
  onChange: (monthIndex: number) => void;
  renderMonth: (monthIndex: number) => ReactNode;
};

/** Shows one month, which follows a horizontal swipe, and slides when `monthIndex` changes. */
export function MonthPager({ monthIndex, onChange, renderMonth }: MonthPagerProps): ReactElement {
  const [width, setWidth] = useState(1);
  const position = useSharedValue(monthIndex);

  useEffect(() => {
    // Only the neighbouring pages exist, so a longer jump slides in from one of them.
    position.set(clamp(position.get(), monthIndex - 1, monthIndex + 1));
    position.set(withTiming(monthIndex, TIMING));
  }, [monthIndex, position]);

  const panGesture = Gesture.Pan()
    .withTestId("month-pan")
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      position.set(monthIndex - clamp(translationX / width, -1, 1));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      const shouldPage = isCompleted && Math.abs(distance) > PAGING_DISTANCE;
      const targetIndex = shouldPage ? monthIndex - Math.sign(distance) : monthIndex;
      position.set(withTiming(targetIndex, TIMING));
      if (shouldPage) scheduleOnRN(onChange, targetIndex);
    });

  return (
    <GestureDetector gesture={panGesture}>
      <View
        collapsable={false}
        className="overflow-hidden pt-1"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View>
          {[monthIndex - 1, monthIndex, monthIndex + 1].map((index) => (
            <Page key={index} index={index} isCurrent={index === monthIndex} position={position}>
              {renderMonth(index)}
            </Page>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}
