import { useState } from "react";

import { getDefaultTagColor, validateTagName } from "@candleday/domain/tag/tag";
import { foldCase } from "@candleday/domain/text/text";
import { t } from "@candleday/i18n";

import { useAppData } from "../../runtime/useAppContext";
import type { EventForm } from "./useEventForm";

type TagSelection = {
  /** The stored tags, then those added here, which are stored only on Save. */
  options: { name: string; color: string; isSelected: boolean }[];
  toggleTag: (name: string) => void;
  isAdding: boolean;
  startAdding: () => void;
  changeNewName: (name: string) => void;
  confirmNewName: () => void;
  error: string | undefined;
};

export function useTagSelection({ values, changeValues, getError }: EventForm): TagSelection {
  const { tagNames, newTagName } = values;
  const storedTags = useAppData((data) => data.tags);
  const [isAdding, setIsAdding] = useState(false);
  const [error, setError] = useState<string>();

  const addedTags = tagNames
    .filter((name) => !storedTags.some((tag) => tag.name === name))
    .map((name, index) => ({ name, color: getDefaultTagColor(storedTags.length + index) }));
  const options = [...storedTags, ...addedTags].map(({ name, color }) => ({
    name,
    color,
    isSelected: tagNames.includes(name),
  }));

  function confirmNewName(): void {
    const result = validateTagName(newTagName, []);
    if (result.status === "valid") {
      const key = foldCase(result.name);
      const name = options.find((option) => foldCase(option.name) === key)?.name ?? result.name;
      changeValues({ tagNames: [...new Set([...tagNames, name])], newTagName: "" });
    } else if (result.errorCode !== "tagNameMissing") {
      setError(t(`tagErrors.${result.errorCode}`));
      return;
    }
    setIsAdding(false);
  }

  return {
    options,
    toggleTag: (name) =>
      changeValues({
        tagNames: tagNames.includes(name)
          ? tagNames.filter((other) => other !== name)
          : [...tagNames, name],
      }),
    isAdding,
    startAdding: () => setIsAdding(true),
    changeNewName(name) {
      setError(undefined);
      changeValues({ newTagName: name });
    },
    confirmNewName,
    error: error ?? getError("newTagName"),
  };
}
