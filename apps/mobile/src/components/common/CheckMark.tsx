import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";

import type { ColorToken } from "../../theme/colors";
import { Icon } from "./Icon";

type CheckMarkProps = { isChecked: boolean; color?: ColorToken };

/** Shows the state of the checkbox or radio row that contains it. */
export function CheckMark({ isChecked, color }: CheckMarkProps): ReactElement {
  return isChecked ? (
    <Icon icon={CircleCheck} color={color ?? "accent"} size={24} />
  ) : (
    <Icon icon={Circle} color={color ?? "subtleForeground"} size={24} />
  );
}
