import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";

import { MAX_FILE_BYTE_COUNT } from "@candleday/domain/import/importFile";

import { useAppContext } from "../../runtime/useAppContext";
import { logError } from "../../utils/logError";

/** Returns a function that opens the file picker, and then the preview of the chosen file. */
export function useFilePicker(): () => Promise<void> {
  const navigation = useNavigation();
  const { services, pickedFileStore } = useAppContext();
  // The picker rejects a second call while it is open.
  const isOpenRef = useRef(false);
  return async () => {
    if (isOpenRef.current) return;
    isOpenRef.current = true;
    const file = await services.files.pickFile(MAX_FILE_BYTE_COUNT).catch((error: unknown) => {
      logError("FileExchange.pickFile", error);
      return { status: "failed" } as const;
    });
    isOpenRef.current = false;
    if (file.status === "cancelled") return;
    pickedFileStore.setState((state) => ({ file, pickCount: state.pickCount + 1 }));
    navigation.navigate("ImportPreview");
  };
}
