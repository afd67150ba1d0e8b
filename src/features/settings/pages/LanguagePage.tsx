import { ScrollView, View } from "react-native";
import {
  LANGUAGE_NAMES,
  LANGUAGES,
  resolveLanguage
} from "core/i18n/languages";
import { useTranslation } from "core/i18n/use-translation";
import { useAppDispatch, useAppSelector } from "hooks/use-store";
import { OptionRow } from "shared/components/OptionRow";
import { Page } from "shared/components/layout/Page";
import { StackHeader } from "shared/components/layout/StackHeader";
import { useRowStyles } from "shared/components/row-styles";
import { languageChosen } from "store/settings/slice";

export function LanguagePage() {
  const { t } = useTranslation();
  const rowStyles = useRowStyles();
  const dispatch = useAppDispatch();
  const chosenLanguage = useAppSelector((state) => state.settings.locale);
  const deviceLanguage = useAppSelector((state) =>
    resolveLanguage(state.app.languageTags)
  );
  return (
    <Page header={<StackHeader title={t("settings.language")} />}>
      <ScrollView role="radiogroup">
        {[null, ...LANGUAGES].map((language) => (
          <View key={language ?? "device"} style={rowStyles.divider}>
            <OptionRow
              label={
                language
                  ? LANGUAGE_NAMES[language]
                  : t("settings.deviceLanguage")
              }
              description={
                language ? undefined : LANGUAGE_NAMES[deviceLanguage]
              }
              isSelected={language === chosenLanguage}
              onPress={() => dispatch(languageChosen(language))}
            />
          </View>
        ))}
      </ScrollView>
    </Page>
  );
}
