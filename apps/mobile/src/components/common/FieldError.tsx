import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { useAnnouncement } from "./useAnnouncement";

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible role="alert" className="flex-row items-center gap-1.5 px-1">
      <Icon icon={CircleAlert} color="danger" size={16} />
      <AppText variant="label" color="danger" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
