import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "core/i18n/use-translation";
import type { StackNavigation } from "core/routes";
import { TemplatePickerDrawer } from "features/compose/components/TemplatePickerDrawer";
import type { TemplateChoice } from "features/compose/components/TemplatePickerDrawer";
import { useAppDispatch, useAppSelector } from "hooks/use-store";
import { useShowDrawer } from "shared/components/drawer/use-drawer";
import { usePrompts } from "shared/components/drawer/use-prompts";
import { isBlank } from "shared/utils/text-schema";
import { selectLimits } from "store/premium/selectors";
import { upgradeRequested } from "store/premium/slice";

/** Returns the function that lets the user replace `body` with a template. */
export function useTemplatePicker(
  body: string,
  onChange: (body: string) => void
) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const dispatch = useAppDispatch();
  const showDrawer = useShowDrawer();
  const { askConfirmation } = usePrompts();
  const hasTemplates = useAppSelector(
    (state) => selectLimits(state).hasTemplates
  );

  async function replaceBody(templateBody: string) {
    const isConfirmed =
      isBlank(body) ||
      body === templateBody ||
      (await askConfirmation({
        icon: "template",
        tone: "accent",
        title: t("compose.replaceTitle"),
        description: t("compose.replaceDescription"),
        confirmLabel: t("compose.replace")
      }));
    if (isConfirmed) onChange(templateBody);
  }

  return async function openTemplatePicker() {
    if (!hasTemplates) {
      dispatch(upgradeRequested("templates"));
      return;
    }
    const choice = await showDrawer<TemplateChoice>(
      (close) => <TemplatePickerDrawer onClose={close} />,
      { isTall: true }
    );
    if (choice?.action === "use") await replaceBody(choice.template.body);
    if (choice?.action === "edit") {
      navigation.navigate("TemplateEditor", {
        templateId: choice.templateId,
        isFromCompose: true
      });
    }
  };
}
