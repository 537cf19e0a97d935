import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { TAG_COLORS } from "@candleday/domain/tag/tag";

const PARTICLE_COUNT = 16;
const COLORS = [TAG_COLORS.rose, TAG_COLORS.blue, TAG_COLORS.violet, TAG_COLORS.green];

// The card's text starts 34 points from the centre of the burst, so particles stay within 30.
const HORIZONTAL_RADIUS = 30;
const VERTICAL_RADIUS = 44;

type ParticleProps = { index: number; progress: SharedValue<number> };

function Particle({ index, progress }: ParticleProps): ReactElement {
  const angle = (index / PARTICLE_COUNT) * 2 * Math.PI;
  const radiusScale = index % 2 === 0 ? 1 : 0.75;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 8, (1 - progress.get()) * 8),
    transform: [
      { translateX: Math.cos(angle) * HORIZONTAL_RADIUS * radiusScale * progress.get() },
      { translateY: Math.sin(angle) * VERTICAL_RADIUS * radiusScale * progress.get() },
      { rotate: `${angle + progress.get() * 4}rad` },
    ],
  }));
  const backgroundColor = COLORS[index % COLORS.length];
  return (
    <Animated.View
      style={[
        { position: "absolute", width: 7, height: 4, borderRadius: 1, backgroundColor },
        animatedStyle,
      ]}
    />
  );
}

function Burst(): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withDelay(300, withTiming(1, { duration: 1100, easing: Easing.out(Easing.quad) })),
    );
  }, [progress]);
  const indexes = Array.from({ length: PARTICLE_COUNT }, (_, index) => index);
  return (
    <View
      aria-hidden
      testID="confetti"
      className="pointer-events-none absolute inset-0 items-center justify-center"
    >
      {indexes.map((index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

/** Outlives the card, which mounts again in search results and after a filter or scrolling. */
const playedBurstIds = new Set<string>();

/** One burst from the centre of its parent for each `burstId`, which must also be the key. */
export function Confetti({ burstId }: { burstId: string }): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  const [hasPlayed] = useState(() => playedBurstIds.has(burstId));
  useEffect(() => {
    playedBurstIds.add(burstId);
  }, [burstId]);
  return isMotionReduced || hasPlayed ? null : <Burst />;
}
