import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { View } from "react-native";

import { t } from "@candleday/i18n";

import { HeaderlessScreen } from "../common/HeaderlessScreen";
import { IconButton } from "../common/IconButton";
import { LIST_PROPS } from "../common/listProps";
import { ScreenHeader } from "../common/ScreenHeader";
import { OccasionControl } from "./OccasionControl";
import { useWishList } from "./useWishList";
import { WishCard } from "./WishCard";

export function WishListScreen(): ReactElement {
  const navigation = useNavigation();
  const { occasion, setOccasion, wishes } = useWishList();
  return (
    <HeaderlessScreen>
      <ScreenHeader title={t("wishes:title")}>
        <IconButton
          label={t("wishes:addWish")}
          icon={Plus}
          variant="primary"
          onPress={() => navigation.navigate("WishEditor", { occasion })}
        />
      </ScreenHeader>
      <View className="px-4 pb-1">
        <OccasionControl value={occasion} onChange={setOccasion} />
      </View>
      {/* A new first wish remounts the list at the top, where that wish is. */}
      <FlashList
        key={wishes[0]?.id}
        {...LIST_PROPS}
        data={wishes}
        renderItem={({ item }) => (
          <View className="pt-2.5">
            <WishCard wish={item} />
          </View>
        )}
      />
    </HeaderlessScreen>
  );
}
