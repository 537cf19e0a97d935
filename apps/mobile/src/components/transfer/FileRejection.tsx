import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";

import { t } from "@candleday/i18n";

import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { useFilePicker } from "./useFilePicker";

export function FileRejection({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  const pickFile = useFilePicker();
  return (
    <EmptyState icon={FileX} tone="danger" title={title} message={message}>
      <Button label={t("csv:chooseAnother")} onPress={pickFile} />
    </EmptyState>
  );
}
