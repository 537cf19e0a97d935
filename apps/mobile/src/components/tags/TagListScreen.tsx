import Plus from "lucide-react-native/icons/plus";
import Tags from "lucide-react-native/icons/tags";
import { type ReactElement, useMemo } from "react";

import { countEventsByTag } from "@candleday/domain/tag/countEventsByTag";
import { t } from "@candleday/i18n";

import type { ScreenProps } from "../../navigation/routes";
import { useAppData } from "../../runtime/useAppContext";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { ColorDot } from "../common/ColorDot";
import { EmptyState } from "../common/EmptyState";
import { ListRow } from "../common/ListRow";
import { ScrollScreen } from "../common/ScrollScreen";

export function TagListScreen({ navigation }: ScreenProps<"Tags">): ReactElement {
  const tags = useAppData((data) => data.tags);
  const events = useAppData((data) => data.events);
  const eventCounts = useMemo(() => countEventsByTag(events), [events]);
  const addButton = (
    <Button
      label={t("tags:newTag")}
      icon={Plus}
      onPress={() => navigation.navigate("TagEditor", {})}
    />
  );

  if (tags.length === 0) {
    return (
      <EmptyState icon={Tags} title={t("tags:empty.title")} message={t("tags:empty.message")}>
        {addButton}
      </EmptyState>
    );
  }
  return (
    <ScrollScreen footer={addButton}>
      <Card>
        {tags.map(({ id, name, color }) => (
          <ListRow
            key={id}
            leading={<ColorDot color={color} size={16} />}
            label={name}
            value={t("tags:eventCount", { count: eventCounts.get(id) ?? 0 })}
            onPress={() => navigation.navigate("TagEditor", { tagId: id })}
          />
        ))}
      </Card>
    </ScrollScreen>
  );
}
