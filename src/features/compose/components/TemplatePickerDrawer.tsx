import { StyleSheet, View } from "react-native";
import type { Template } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import { PAGE_GUTTER, spacing } from "core/theme/metrics";
import { useTemplateSearch } from "hooks/use-template-search";
import { Button } from "shared/components/Button";
import { IconButton } from "shared/components/IconButton";
import { TemplateList } from "shared/components/TemplateList";
import { TemplateSummary } from "shared/components/TemplateSummary";
import { Touchable } from "shared/components/Touchable";
import { ListDrawerHeader } from "shared/components/drawer/ListDrawerHeader";
import { useRowStyles } from "shared/components/row-styles";

export type TemplateChoice =
  | { action: "use"; template: Template }
  | { action: "edit"; templateId: string | null };

export function TemplatePickerDrawer({
  onClose
}: {
  onClose(choice?: TemplateChoice): void;
}) {
  const { t } = useTranslation();
  const rowStyles = useRowStyles();
  const search = useTemplateSearch();
  const createTemplate = () => onClose({ action: "edit", templateId: null });
  return (
    <>
      <ListDrawerHeader title={t("templates.title")} onClose={onClose} />
      <TemplateList
        {...search}
        onCreate={createTemplate}
        renderRow={(template) => (
          <View style={[rowStyles.split, rowStyles.divider, styles.row]}>
            <Touchable
              onPress={() => onClose({ action: "use", template })}
              style={[rowStyles.row, rowStyles.fill]}
            >
              <TemplateSummary template={template} />
            </Touchable>
            <IconButton
              icon="edit"
              iconSize={18}
              label={t("templates.edit", { name: template.title })}
              onPress={() =>
                onClose({ action: "edit", templateId: template.id })
              }
            />
          </View>
        )}
      />
      {search.hasTemplates && (
        <Button
          variant="outline"
          icon="plus"
          label={t("templates.newTitle")}
          onPress={createTemplate}
          style={styles.create}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingEnd: spacing.xs },
  create: { marginHorizontal: PAGE_GUTTER, marginTop: spacing.lg }
});
