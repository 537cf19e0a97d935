import type { CalendarDate } from "@candleday/domain/date/calendarDate";
import type { EventDraft } from "@candleday/domain/event/event";

import { buildSampleDraft } from "./buildSampleDraft";
import { generateDrafts } from "./generateDrafts";
import { LONG_CONTENT_SAMPLES, TYPICAL_SAMPLES } from "./samples";

export const SAMPLE_DATA_SETS = {
  typical: (today) => TYPICAL_SAMPLES.map((sample) => buildSampleDraft(sample, today)),
  longContent: (today) => LONG_CONTENT_SAMPLES.map((sample) => buildSampleDraft(sample, today)),
  medium: (today) => generateDrafts(500, today),
  large: (today) => generateDrafts(5000, today),
} satisfies Record<string, (today: CalendarDate) => EventDraft[]>;

export type SampleDataName = keyof typeof SAMPLE_DATA_SETS;
