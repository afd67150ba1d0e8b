import type { NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps
} from "@react-navigation/native-stack";
import type { Recipient, SendMode } from "./database/schema";
import type { FaqTopic } from "./i18n/translations";

export type TabParams = { Groups: undefined; Templates: undefined };

export interface ComposeParams {
  groupId: string | null;
  /** Used if the group no longer exists. */
  groupName?: string;
  body?: string;
  mode?: SendMode;
  /** Replaces the group's members. */
  recipients?: Recipient[];
}

export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  GroupDetail: { groupId: string };
  AssignContacts: { groupId: string };
  Compose: ComposeParams;
  /** Returns to Compose with new `recipients`. */
  RecipientPicker: { groupId: string | null; recipients: Recipient[] };
  SendProgress: { sendId: string };
  History: undefined;
  TemplateEditor: { templateId: string | null; isFromCompose?: boolean };
  Settings: undefined;
  Language: undefined;
  Faq: { topic: FaqTopic } | undefined;
  ReportProblem: undefined;
};

export type PageProps<Route extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Route
>;

export type StackNavigation = NativeStackNavigationProp<StackParams>;
