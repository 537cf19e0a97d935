import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { useTheme } from "../../theme/ThemeProvider";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";

type SourceRowProps = { icon: LucideIcon; label: string; description: string; onPress: () => void };

export function SourceRow({ icon, ...props }: SourceRowProps): ReactElement {
  const { isStacked } = useTheme();
  return (
    <ListRow {...props} leading={<IconTile icon={icon} size={isStacked ? "small" : "medium"} />} />
  );
}
