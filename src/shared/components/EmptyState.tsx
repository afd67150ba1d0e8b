import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useTranslation } from "core/i18n/use-translation";
import type { IconName } from "core/theme/icons";
import { spacing } from "core/theme/metrics";
import { MAX_QUERY_LENGTH } from "shared/utils/search";
import { Button } from "./Button";
import type { ButtonProps } from "./Button";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

interface EmptyStateProps {
  /** An icon for the disc, or an illustration in its stead. */
  image: IconName | ReactElement;
  title: string;
  description: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  image,
  title,
  description,
  action,
  secondaryAction
}: EmptyStateProps) {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      {typeof image === "string" ? <IconTile icon={image} size={80} /> : image}
      <View style={styles.text}>
        <Text role="heading" size="xl" weight="bold" isCentered>
          {title}
        </Text>
        <Text emphasis="tertiary" isCentered>
          {description}
        </Text>
      </View>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </View>
    </ScrollView>
  );
}

export function NoMatchState({ query }: { query: string }) {
  const { t } = useTranslation();
  const description =
    query.length > MAX_QUERY_LENGTH
      ? t("common.queryTooLong", { max: MAX_QUERY_LENGTH })
      : t("common.noMatchDescription", { query: query.trim() });
  return (
    <EmptyState
      image="noMatch"
      title={t("common.noMatchTitle")}
      description={description}
    />
  );
}

export function LoadErrorState({ onRetry }: { onRetry(): unknown }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      image="alert"
      title={t("errors.loadTitle")}
      description={t("errors.loadDescription")}
      action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing["2xl"],
    paddingHorizontal: spacing["4xl"],
    paddingVertical: spacing["3xl"]
  },
  text: { gap: spacing.md, width: "100%", maxWidth: 340 },
  actions: { alignItems: "center", gap: spacing.xs, maxWidth: "100%" }
});
