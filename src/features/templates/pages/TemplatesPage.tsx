import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "core/i18n/use-translation";
import type { StackNavigation } from "core/routes";
import { useColors } from "core/theme/use-theme";
import { LockedTemplates } from "features/templates/components/LockedTemplates";
import { useTemplateDeletion } from "features/templates/hooks/use-template-deletion";
import { useAppDispatch, useAppSelector } from "hooks/use-store";
import { useTemplateSearch } from "hooks/use-template-search";
import { Icon } from "shared/components/Icon";
import { SwipeableRow } from "shared/components/SwipeableRow";
import { TemplateList } from "shared/components/TemplateList";
import { TemplateSummary } from "shared/components/TemplateSummary";
import { Touchable } from "shared/components/Touchable";
import { TabPage } from "shared/components/layout/Page";
import { TabHeader } from "shared/components/layout/TabHeader";
import { useRowStyles } from "shared/components/row-styles";
import { selectLimits } from "store/premium/selectors";
import { upgradeRequested } from "store/premium/slice";

export function TemplatesPage() {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const dispatch = useAppDispatch();
  const rowStyles = useRowStyles();
  const colors = useColors();
  const search = useTemplateSearch();
  const deleteTemplate = useTemplateDeletion();
  const isUnlocked = useAppSelector(
    (state) => selectLimits(state).hasTemplates
  );

  const requestUpgrade = () => dispatch(upgradeRequested("templates"));
  const openEditor = (templateId: string | null) =>
    navigation.navigate("TemplateEditor", { templateId });
  const createAction = {
    label: t("templates.newTitle"),
    onPress: isUnlocked ? () => openEditor(null) : requestUpgrade
  };

  return (
    <TabPage
      header={
        <TabHeader title={t("templates.title")} createAction={createAction} />
      }
    >
      {isUnlocked ? (
        <TemplateList
          {...search}
          onCreate={createAction.onPress}
          renderRow={(template) => (
            <SwipeableRow
              key={template.id}
              actionLabel={t("common.delete")}
              onRemove={() => deleteTemplate(template)}
            >
              {(controlProps) => (
                <Touchable
                  {...controlProps}
                  onPress={() => openEditor(template.id)}
                  style={[rowStyles.row, rowStyles.divider]}
                >
                  <TemplateSummary template={template} />
                  <Icon name="forward" color={colors.textTertiary} />
                </Touchable>
              )}
            </SwipeableRow>
          )}
        />
      ) : (
        <LockedTemplates onUpgrade={requestUpgrade} />
      )}
    </TabPage>
  );
}
