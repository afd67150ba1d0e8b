import { useTranslation } from "core/i18n/use-translation";
import { Button } from "./Button";

export function NameButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="outline"
      size="small"
      icon="plus"
      label={t("compose.name")}
      aria-label={t("compose.insertName")}
      onPress={onPress}
    />
  );
}
