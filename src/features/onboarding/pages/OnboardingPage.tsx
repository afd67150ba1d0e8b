import { useEffect } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View
} from "react-native";
import { useTranslation } from "core/i18n/use-translation";
import type { PageProps } from "core/routes";
import { spacing } from "core/theme/metrics";
import { OrbitIllustration } from "features/onboarding/components/OrbitIllustration";
import { useAction } from "hooks/use-action";
import { useAppDispatch, useAppSelector } from "hooks/use-store";
import { BenefitRow } from "shared/components/BenefitRow";
import { Button } from "shared/components/Button";
import { Text } from "shared/components/Text";
import { Page } from "shared/components/layout/Page";
import { requestContactsAccess } from "store/contacts/thunks";

const MAX_ILLUSTRATION_SIZE = 250;

const BENEFITS = [
  { icon: "group", key: "groups" },
  { icon: "shield", key: "privacy" },
  { icon: "noAds", key: "ads" }
] as const;

export function OnboardingPage({ navigation }: PageProps<"Onboarding">) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { height } = useWindowDimensions();
  const isAnswered = useAppSelector(
    (state) => state.contacts.access !== "undetermined"
  );
  const [requestAccess, isRequesting] = useAction(
    () => dispatch(requestContactsAccess()),
    "errors.open"
  );

  useEffect(() => {
    if (isAnswered) navigation.replace("Tabs");
  }, [isAnswered, navigation]);

  return (
    <Page
      footer={
        <Button
          label={t("onboarding.continue")}
          isBusy={isRequesting}
          onPress={requestAccess}
        />
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <OrbitIllustration
          size={Math.min(MAX_ILLUSTRATION_SIZE, (height - 250) * 0.42)}
        />
        <View style={styles.heading}>
          <Text role="heading" size="3xl" weight="bold" isCentered>
            {t("onboarding.title")}
          </Text>
          <Text emphasis="tertiary" isCentered>
            {t("onboarding.description")}
          </Text>
        </View>
        <View style={styles.benefits}>
          {BENEFITS.map(({ icon, key }) => (
            <BenefitRow
              key={key}
              icon={icon}
              title={t(`onboarding.${key}Title`)}
              description={t(`onboarding.${key}Description`)}
            />
          ))}
        </View>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing["3xl"],
    paddingHorizontal: spacing["3xl"],
    paddingVertical: spacing.lg
  },
  heading: { alignSelf: "stretch", gap: spacing.md },
  benefits: { alignSelf: "stretch", gap: spacing.xl }
});
