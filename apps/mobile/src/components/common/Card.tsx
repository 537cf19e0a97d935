import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

/** A rounded surface with a divider between its children. */
export function Card({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="overflow-hidden rounded-card bg-card">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View className="h-px bg-outline" />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

type CardSliceProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a card, for a virtualized list in which rows have no common parent. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps): ReactElement {
  const topClassName = isFirst ? "rounded-t-card" : "border-t border-outline";
  const bottomClassName = isLast ? "rounded-b-card" : "";
  return (
    <View className={`overflow-hidden bg-card ${topClassName} ${bottomClassName}`}>{children}</View>
  );
}
