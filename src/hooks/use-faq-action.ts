import { useNavigation } from "@react-navigation/native";
import type { FaqTopic } from "core/i18n/translations";
import { useTranslation } from "core/i18n/use-translation";
import type { StackNavigation } from "core/routes";
import type { Action } from "shared/components/Banner";

/** Returns the function that links a hint to its answer in the FAQ. */
export function useFaqAction() {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  return function getFaqAction(topic: FaqTopic): Action {
    return {
      label: t("common.learnMore"),
      onPress: () => navigation.navigate("Faq", { topic })
    };
  };
}
