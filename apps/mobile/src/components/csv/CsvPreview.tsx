import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";

import { t } from "@candleday/i18n";

import { BottomBar } from "../common/BottomBar";
import { Button } from "../common/Button";
import { LIST_PROPS } from "../common/listProps";
import { ImportAction } from "../transfer/ImportAction";
import { useFilePicker } from "../transfer/useFilePicker";
import { PreviewListItem } from "./PreviewListItem";
import { type PreviewSource, PreviewSummary } from "./PreviewSummary";
import { type PreviewItem, useCsvPreview } from "./useCsvPreview";

const renderItem: ListRenderItem<PreviewItem> = ({ item }) => <PreviewListItem item={item} />;

function getItemType(item: PreviewItem): string {
  return item.type;
}

export function CsvPreview(source: PreviewSource): ReactElement {
  const { items, counts, resultingEventCount, progress, importDrafts } = useCsvPreview(source.csv);
  const pickFile = useFilePicker();
  return (
    <View className="flex-1 bg-background">
      <FlashList
        {...LIST_PROPS}
        data={items}
        renderItem={renderItem}
        getItemType={getItemType}
        ListHeaderComponent={
          <PreviewSummary {...source} counts={counts} isImporting={progress !== null} />
        }
      />
      <BottomBar>
        <ImportAction progress={progress} resultingEventCount={resultingEventCount}>
          {counts.newCount > 0 ? (
            <Button label={t("csv:import", { count: counts.newCount })} onPress={importDrafts} />
          ) : (
            <Button variant="secondary" label={t("csv:chooseAnother")} onPress={pickFile} />
          )}
        </ImportAction>
      </BottomBar>
    </View>
  );
}
