import type { ReactElement, ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { AppText } from "./AppText";

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="secondaryStrong" color="mutedForeground" className="px-1">
      {title}
    </AppText>
  );
}

type SectionProps = Pick<ViewProps, "onLayout"> & {
  title: string;
  footnote?: string | null;
  children: ReactNode;
};

export function Section({ title, footnote, children, onLayout }: SectionProps): ReactElement {
  return (
    <View className="gap-2" onLayout={onLayout}>
      <SectionTitle title={title} />
      {children}
      {footnote ? (
        <AppText variant="secondary" color="mutedForeground" className="px-1">
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}
