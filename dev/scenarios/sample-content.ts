import type {
  BatchStatus,
  SendMode,
  SupportReport
} from "core/database/schema";
import type { TemplateValues } from "store/templates/rules";
import {
  BOOK_CLUB,
  CHOIR,
  FAMILY,
  NIGHT_SHIFT,
  SOCCER_PARENTS,
  type GroupSeed
} from "./sample-groups";

export interface SendSeed {
  group: GroupSeed;
  body: string;
  mode: SendMode;
  /** The statuses of the first batches. Later batches are pending. */
  statuses: BatchStatus[];
  ageHours: number;
}

export type ReportSeed = Pick<
  SupportReport,
  "id" | "category" | "description" | "state" | "attempts"
>;

export const SAMPLE_TEMPLATES: TemplateValues[] = [
  {
    title: "Practice reminder",
    body: "Hi {name}, practice is tomorrow at 5 pm. Bring water and shin guards."
  },
  {
    title: "Running late",
    body: "Running about 15 minutes late. Start without me!"
  },
  {
    title: "Shift cover",
    body: "Can anyone cover my shift this week? Reply to me directly. Thanks!"
  },
  {
    title: "Sunday dinner",
    body: "Dinner at ours on Sunday, 6 pm. Who's in?"
  }
];

export const SAMPLE_SENDS: SendSeed[] = [
  {
    group: SOCCER_PARENTS,
    body: "Hi {name}, Saturday's match moves to 10:30 on the north field. Bring the blue shirts!",
    mode: "individual",
    statuses: ["sent", "sent", "sent", "skipped"],
    ageHours: 0.2
  },
  {
    group: FAMILY,
    body: "Dinner at ours on Sunday, 6 pm. Who's in?",
    mode: "together",
    statuses: ["sent"],
    ageHours: 1.6
  },
  {
    group: NIGHT_SHIFT,
    body: "Can anyone cover Friday? Reply to me directly.",
    mode: "together",
    statuses: ["unknown"],
    ageHours: 24.1
  },
  {
    group: CHOIR,
    body: "Rehearsal is in the small hall tonight.",
    mode: "together",
    statuses: ["cancelled"],
    ageHours: 26.5
  },
  {
    group: BOOK_CLUB,
    body: "Next up: chapters 10 to 18. See you at Mei's.",
    mode: "together",
    statuses: ["failed"],
    ageHours: 146.3
  }
];

export const SAMPLE_REPORTS: ReportSeed[] = [
  {
    id: "6f1c2a54-8d3b-4e07-9a61-2c5b7e90d413",
    category: "idea",
    description: "Could groups have colors?",
    state: "sent",
    attempts: 1
  },
  {
    id: "b84e9d10-37fa-4c62-8e15-a90d6c3f72b8",
    category: "bug",
    description: "Import skipped my work group",
    state: "failed",
    attempts: 5
  }
];
