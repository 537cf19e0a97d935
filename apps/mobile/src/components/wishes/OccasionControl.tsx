import type { ReactElement } from "react";

import { WISH_OCCASIONS, type WishOccasion } from "@candleday/domain/wish/wish";
import { t } from "@candleday/i18n";

import { SegmentedControl } from "../common/SegmentedControl";

type OccasionControlProps = { value: WishOccasion; onChange: (value: WishOccasion) => void };

export function OccasionControl(props: OccasionControlProps): ReactElement {
  const options = WISH_OCCASIONS.map((value) => ({ value, label: t(`wishes:occasions.${value}`) }));
  return <SegmentedControl {...props} label={t("wishes:occasion")} options={options} />;
}
