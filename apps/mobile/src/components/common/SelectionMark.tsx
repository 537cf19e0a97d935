import type { ReactElement } from "react";
import Animated, { ZoomIn } from "react-native-reanimated";

import type { ColorToken } from "../../theme/colors";
import { TRANSITION_DURATION_MS } from "../../theme/motion";
import { CheckMark } from "./CheckMark";

type SelectionMarkProps = { isChecked: boolean; color?: ColorToken };

export function SelectionMark(props: SelectionMarkProps): ReactElement {
  return (
    <Animated.View entering={ZoomIn.duration(TRANSITION_DURATION_MS)}>
      <CheckMark {...props} />
    </Animated.View>
  );
}
