import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useMemo } from "react";
import { View } from "react-native";

import { t } from "@candleday/i18n";

import { useTheme } from "../../theme/ThemeProvider";
import { AppTextInput } from "./AppTextInput";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

type SearchFieldProps = {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  onFocus?: () => void;
  onBlur?: () => void;
};

export function SearchField(props: SearchFieldProps): ReactElement {
  const { value, onChangeText } = props;
  const { colors, isStacked } = useTheme();
  const clearButton = useMemo(
    () => <IconButton label={t("clearText")} icon={X} onPress={() => onChangeText("")} />,
    [onChangeText],
  );
  return (
    <View className="flex-row items-center gap-2 rounded-input bg-muted pl-3">
      <Icon icon={Search} color="mutedForeground" size={18} />
      <AppTextInput
        {...props}
        role="searchbox"
        placeholder={isStacked ? t("search") : props.label}
        placeholderTextColor={colors.mutedForeground}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 py-2"
      />
      {/* Hidden rather than unmounted, so that the first keystroke does not pay for its icon. */}
      <View style={{ display: value === "" ? "none" : "flex" }}>{clearButton}</View>
    </View>
  );
}
