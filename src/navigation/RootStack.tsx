import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";
import type { StackParams } from "core/routes";
import { ComposePage } from "features/compose/pages/ComposePage";
import { SendProgressPage } from "features/compose/pages/SendProgressPage";
import { AssignContactsPage } from "features/contacts/pages/AssignContactsPage";
import { RecipientPickerPage } from "features/contacts/pages/RecipientPickerPage";
import { GroupDetailPage } from "features/groups/pages/GroupDetailPage";
import { HistoryPage } from "features/history/pages/HistoryPage";
import { OnboardingPage } from "features/onboarding/pages/OnboardingPage";
import { LanguagePage } from "features/settings/pages/LanguagePage";
import { SettingsPage } from "features/settings/pages/SettingsPage";
import { FaqPage } from "features/support/pages/FaqPage";
import { ReportProblemPage } from "features/support/pages/ReportProblemPage";
import { TemplateEditorPage } from "features/templates/pages/TemplateEditorPage";
import { useAppSelector } from "hooks/use-store";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<StackParams>();

export function RootStack() {
  const isMotionReduced = useReducedMotion();
  const needsOnboarding = useAppSelector(
    (state) => state.contacts.access === "undetermined"
  );

  // Not native modals: on iOS those would cover the drawers and the toasts.
  const taskOptions = {
    animation: isMotionReduced ? "fade" : "slide_from_bottom",
    animationDuration: 300,
    gestureEnabled: false
  } as const;

  return (
    <Stack.Navigator
      initialRouteName={needsOnboarding ? "Onboarding" : "Tabs"}
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? "fade" : "default"
      }}
    >
      <Stack.Screen name="Onboarding" component={OnboardingPage} />
      <Stack.Screen
        name="Tabs"
        component={Tabs}
        options={{ animation: "fade" }}
      />
      <Stack.Screen name="GroupDetail" component={GroupDetailPage} />
      <Stack.Screen name="History" component={HistoryPage} />
      <Stack.Screen name="TemplateEditor" component={TemplateEditorPage} />
      <Stack.Screen name="Settings" component={SettingsPage} />
      <Stack.Screen name="Language" component={LanguagePage} />
      <Stack.Screen name="Faq" component={FaqPage} />
      <Stack.Screen name="ReportProblem" component={ReportProblemPage} />
      <Stack.Group screenOptions={taskOptions}>
        <Stack.Screen name="AssignContacts" component={AssignContactsPage} />
        <Stack.Screen name="Compose" component={ComposePage} />
        <Stack.Screen name="RecipientPicker" component={RecipientPickerPage} />
        <Stack.Screen name="SendProgress" component={SendProgressPage} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
