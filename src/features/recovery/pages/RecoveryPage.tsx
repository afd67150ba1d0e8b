import { useTranslation } from "core/i18n/use-translation";
import { EmptyState } from "shared/components/EmptyState";
import { Page } from "shared/components/layout/Page";

interface RecoveryPageProps {
  problem: "crash" | "database" | "tooNew";
  onRetry(): unknown;
}

export function RecoveryPage({ problem, onRetry }: RecoveryPageProps) {
  const { t } = useTranslation();
  return (
    <Page>
      <EmptyState
        image={problem === "crash" ? "alert" : "database"}
        title={t(`errors.${problem}Title`)}
        description={t(`errors.${problem}Description`)}
        action={
          problem === "tooNew"
            ? undefined
            : { label: t("common.retry"), icon: "refresh", onPress: onRetry }
        }
      />
    </Page>
  );
}
