import { memo, useCallback, useEffect, useMemo, useState } from "react";
import { View } from "react-native";
import { useTranslation } from "core/i18n/use-translation";
import type { DeviceContact } from "core/services/contacts-source";
import { PAGE_GUTTER, spacing } from "core/theme/metrics";
import { createThemedStyles } from "core/theme/use-theme";
import type { UpdateSelection } from "features/contacts/hooks/use-selection-draft";
import {
  useAllowContactsAction,
  useContactsNotice
} from "hooks/use-contacts-notice";
import { useServices } from "hooks/use-services";
import { useAppSelector } from "hooks/use-store";
import { Banner } from "shared/components/Banner";
import { Button } from "shared/components/Button";
import {
  EmptyState,
  LoadErrorState,
  NoMatchState
} from "shared/components/EmptyState";
import { List } from "shared/components/List";
import { SearchField } from "shared/components/SearchField";
import { SkeletonList } from "shared/components/SkeletonList";
import { Text } from "shared/components/Text";
import type { ContactNumber } from "store/contacts/directory";
import {
  deselectContacts,
  selectDefaultNumbers,
  toggleContact,
  toggleNumber
} from "store/contacts/selection";
import type { Selection } from "store/contacts/selection";
import {
  selectContacts,
  selectContactSearchIndex,
  selectHasContactsAccess
} from "store/contacts/selectors";
import { ContactRow } from "./ContactRow";

/** Longer than the transition that opens the page. */
const INDEX_BUILD_DELAY_MS = 400;

interface SelectionProps {
  selection: Selection;
  onChange: UpdateSelection;
  query: string;
}

interface ContactSelectorProps extends SelectionProps {
  onChangeQuery(query: string): void;
}

interface ContactListProps extends SelectionProps {
  /** The contacts that match `query`. */
  contacts: readonly DeviceContact[];
}

/** The searchable address book, in which numbers are ticked. */
export const ContactSelector = memo(function ContactSelector({
  onChangeQuery,
  ...props
}: ContactSelectorProps) {
  const { query } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const notice = useContactsNotice();
  const allowAction = useAllowContactsAction();
  const hasAccess = useAppSelector(selectHasContactsAccess);
  const hasContacts = useAppSelector(
    (state) => selectContacts(state).length > 0
  );
  const searchIndex = useAppSelector(selectContactSearchIndex);
  const isLoading = useAppSelector(
    (state) => state.contacts.status === "loading"
  );
  const contacts = useMemo(
    () => searchIndex.search(query),
    [searchIndex, query]
  );

  // A search for a digit builds the name and the number index, which the first
  // keystroke would otherwise wait for.
  useEffect(() => {
    const timer = setTimeout(
      () => searchIndex.search("0"),
      INDEX_BUILD_DELAY_MS
    );
    return () => clearTimeout(timer);
  }, [searchIndex]);

  if (!hasAccess) {
    return (
      <EmptyState
        image="lock"
        title={t("contacts.deniedTitle")}
        description={t("contacts.deniedDescription")}
        action={allowAction}
      />
    );
  }
  if (isLoading) return <SkeletonList />;
  if (!hasContacts && notice?.tone === "error" && notice.action) {
    return <LoadErrorState onRetry={notice.action.onPress} />;
  }
  return (
    <View style={styles.selector}>
      {notice && <Banner {...notice} style={styles.banner} />}
      {hasContacts ? (
        <>
          <SearchField
            placeholder={t("contacts.search")}
            value={query}
            onChange={onChangeQuery}
          />
          {contacts.length === 0 ? (
            <NoMatchState query={query} />
          ) : (
            <>
              <SelectAllBar {...props} contacts={contacts} />
              <ContactList {...props} contacts={contacts} />
            </>
          )}
        </>
      ) : (
        <EmptyState
          image="contact"
          title={t("contacts.emptyTitle")}
          description={t("contacts.emptyDescription")}
        />
      )}
    </View>
  );
});

function SelectAllBar({
  contacts,
  query,
  selection,
  onChange
}: ContactListProps) {
  const { t } = useTranslation();
  const { host } = useServices();
  const styles = useStyles();
  const hasNumber = (contact: DeviceContact) => contact.phoneNumbers.length > 0;
  const hasSelectable = contacts.some(hasNumber);
  const areAllSelected =
    hasSelectable &&
    contacts.every(
      (contact) => selection.has(contact.id) || !hasNumber(contact)
    );

  function toggleAll() {
    host.playHaptic("selection");
    const applyToAll = areAllSelected ? deselectContacts : selectDefaultNumbers;
    onChange((current) => applyToAll(current, contacts));
  }

  return (
    <View style={styles.bar}>
      <Text
        size="sm"
        emphasis="tertiary"
        aria-live="polite"
        style={styles.count}
      >
        {t(query.trim() ? "contacts.matchCount" : "counts.contacts", {
          count: contacts.length
        })}
      </Text>
      <Button
        variant="text"
        size="small"
        label={t(
          areAllSelected ? "contacts.deselectAll" : "contacts.selectAll"
        )}
        isDisabled={!hasSelectable}
        onPress={toggleAll}
        style={styles.toggle}
      />
    </View>
  );
}

function ContactList({
  contacts,
  query,
  selection,
  onChange
}: ContactListProps) {
  const [expandedIds, setExpandedIds] = useState<readonly string[]>([]);
  const handleContact = useCallback(
    (contact: DeviceContact) =>
      onChange((current) => toggleContact(current, contact)),
    [onChange]
  );
  const handleNumber = useCallback(
    (entry: ContactNumber) =>
      onChange((current) => toggleNumber(current, entry)),
    [onChange]
  );
  const handleExpanded = useCallback(
    (contactId: string) =>
      setExpandedIds((ids) =>
        ids.includes(contactId)
          ? ids.filter((id) => id !== contactId)
          : [...ids, contactId]
      ),
    []
  );
  return (
    <List
      data={contacts}
      scrollResetKey={query}
      keyExtractor={(contact) => contact.id}
      renderItem={({ item }) => (
        <ContactRow
          contact={item}
          selectedNumbers={selection.get(item.id)}
          isExpanded={expandedIds.includes(item.id)}
          onToggleContact={handleContact}
          onToggleNumber={handleNumber}
          onToggleExpanded={handleExpanded}
        />
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  selector: { flex: 1, paddingTop: spacing.md },
  banner: {
    marginHorizontal: PAGE_GUTTER,
    marginTop: spacing.xs,
    marginBottom: spacing.md
  },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginTop: -spacing.xs,
    paddingHorizontal: PAGE_GUTTER,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider
  },
  count: { flex: 1 },
  toggle: { maxWidth: "60%" }
}));
