import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Recipient } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import { spacing } from "core/theme/metrics";
import { useRecipientFormat } from "hooks/use-recipient-format";
import { useAppSelector } from "hooks/use-store";
import { NoMatchState } from "shared/components/EmptyState";
import { IconButton } from "shared/components/IconButton";
import { List } from "shared/components/List";
import { SearchField } from "shared/components/SearchField";
import { ListDrawerHeader } from "shared/components/drawer/ListDrawerHeader";
import { useRowStyles } from "shared/components/row-styles";
import { createSearchIndex } from "shared/utils/search";
import { selectRegion } from "store/contacts/selectors";
import { RecipientSummary } from "./RecipientSummary";

interface RecipientsDrawerProps {
  initialRecipients: readonly Recipient[];
  onRemove(recipient: Recipient): void;
  onClose(): void;
}

/** Lists all recipients, where the chips show only the first few. */
export function RecipientsDrawer({
  initialRecipients,
  onRemove,
  onClose
}: RecipientsDrawerProps) {
  const { t } = useTranslation();
  const rowStyles = useRowStyles();
  const { formatName } = useRecipientFormat();
  const region = useAppSelector(selectRegion);
  const [removed, setRemoved] = useState<readonly Recipient[]>([]);
  const [query, setQuery] = useState("");
  const searchIndex = useMemo(
    () =>
      createSearchIndex(initialRecipients, {
        getText: (recipient) => recipient.displayName,
        getPhoneNumbers: (recipient) => [recipient.phoneNumber],
        region
      }),
    [initialRecipients, region]
  );
  const matches = searchIndex
    .search(query)
    .filter((recipient) => !removed.includes(recipient));
  const count = initialRecipients.length - removed.length;

  function removeRecipient(recipient: Recipient) {
    setRemoved([...removed, recipient]);
    onRemove(recipient);
    if (count === 1) onClose();
  }

  return (
    <>
      <ListDrawerHeader
        title={t("counts.recipients", { count })}
        onClose={onClose}
      />
      <SearchField
        placeholder={t("contacts.search")}
        value={query}
        onChange={setQuery}
      />
      {matches.length === 0 && query !== "" ? (
        <NoMatchState query={query} />
      ) : (
        <List
          data={matches}
          scrollResetKey={query}
          keyExtractor={(recipient) => recipient.phoneNumber}
          renderItem={({ item }) => (
            <View style={[rowStyles.row, rowStyles.divider, styles.row]}>
              <RecipientSummary recipient={item} />
              <IconButton
                icon="close"
                label={t("compose.removeRecipient", { name: formatName(item) })}
                onPress={() => removeRecipient(item)}
              />
            </View>
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingEnd: spacing.xs } });
