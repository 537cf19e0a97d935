import CircleArrowUp from "lucide-react-native/icons/circle-arrow-up";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";

import { t } from "@candleday/i18n";

import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { HeaderlessScreen } from "../common/HeaderlessScreen";

type StartupErrorScreenProps = { isNewerSchema: boolean; onRetry: () => void };

export function StartupErrorScreen({
  isNewerSchema,
  onRetry,
}: StartupErrorScreenProps): ReactElement {
  return (
    <HeaderlessScreen>
      <EmptyState
        icon={isNewerSchema ? CircleArrowUp : TriangleAlert}
        title={isNewerSchema ? t("startupError.newerTitle") : t("startupError.title")}
        message={isNewerSchema ? t("startupError.newerMessage") : t("startupError.message")}
      >
        <Button label={t("retry")} onPress={onRetry} />
      </EmptyState>
    </HeaderlessScreen>
  );
}
