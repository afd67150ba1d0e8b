import { memo } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useTranslation } from "core/i18n/use-translation";
import type { DeviceContact } from "core/services/contacts-source";
import {
  ANIMATION_DURATION_MS,
  MIN_TOUCH_SIZE,
  PAGE_GUTTER,
  spacing
} from "core/theme/metrics";
import { createThemedStyles, useColors } from "core/theme/use-theme";
import { useRecipientFormat } from "hooks/use-recipient-format";
import { useAppSelector } from "hooks/use-store";
import { Avatar } from "shared/components/Avatar";
import { Badge } from "shared/components/Badge";
import { Checkbox } from "shared/components/Checkbox";
import { IconButton } from "shared/components/IconButton";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { useRowStyles } from "shared/components/row-styles";
import { getContactNumbers } from "store/contacts/directory";
import type { ContactNumber } from "store/contacts/directory";
import { createRecipient } from "store/contacts/recipients";
import { isNumberSelected } from "store/contacts/selection";
import { selectRegion } from "store/contacts/selectors";

interface ContactRowProps {
  contact: DeviceContact;
  selectedNumbers: readonly ContactNumber[] | undefined;
  isExpanded: boolean;
  onToggleContact(contact: DeviceContact): void;
  onToggleNumber(entry: ContactNumber): void;
  onToggleExpanded(contactId: string): void;
}

export const ContactRow = memo(function ContactRow(props: ContactRowProps) {
  const { contact, selectedNumbers, isExpanded } = props;
  const { t, isolateText } = useTranslation();
  const styles = useStyles();
  const rowStyles = useRowStyles();
  const colors = useColors();
  const region = useAppSelector(selectRegion);
  const { formatLabel, formatName, formatNumber } = useRecipientFormat();

  const entries = getContactNumbers(contact);
  const firstRecipient = entries[0] && createRecipient(entries[0], region);
  const selectedCount = selectedNumbers?.length ?? 0;
  const checkState =
    selectedCount > 0 && (selectedCount >= entries.length || "mixed");
  const name = firstRecipient
    ? formatName(firstRecipient)
    : isolateText(contact.name || t("contacts.noName"));

  function getSubtitle() {
    if (!firstRecipient) return t("contacts.noNumber");
    if (entries.length > 1)
      return t("counts.numbers", { count: entries.length });
    const number = formatNumber(firstRecipient.phoneNumber);
    return number === name ? formatLabel(firstRecipient) : number;
  }

  return (
    <View style={[rowStyles.divider, isExpanded && styles.expanded]}>
      <View style={[rowStyles.split, styles.header]}>
        <Touchable
          role="checkbox"
          aria-checked={checkState}
          disabled={!firstRecipient}
          onPress={() => props.onToggleContact(contact)}
          style={[rowStyles.row, styles.main]}
        >
          <View style={!firstRecipient && styles.unselectable}>
            <Checkbox state={checkState} />
          </View>
          <Avatar seed={contact.id} name={contact.name} />
          <View style={styles.details}>
            <View style={styles.text}>
              <Text
                weight="medium"
                emphasis={firstRecipient ? "primary" : "subtle"}
                numberOfLines={1}
              >
                {name}
              </Text>
              <Text
                size="sm"
                emphasis="tertiary"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {getSubtitle()}
              </Text>
            </View>
            {selectedCount > 0 && (
              <Badge
                tone="accent"
                icon="check"
                label={
                  entries.length > 1
                    ? t("common.ratio", {
                        value: selectedCount,
                        total: entries.length
                      })
                    : t("contacts.added")
                }
              />
            )}
          </View>
        </Touchable>
        {firstRecipient && (
          <IconButton
            icon={isExpanded ? "collapse" : "expand"}
            color={colors.textTertiary}
            label={t("contacts.showNumbers", { name })}
            aria-expanded={isExpanded}
            onPress={() => props.onToggleExpanded(contact.id)}
          />
        )}
      </View>
      {isExpanded && (
        <Animated.View
          entering={FadeIn.duration(ANIMATION_DURATION_MS)}
          style={styles.numbers}
        >
          {entries.map((entry) => (
            <NumberRow
              key={entry.phone.id}
              entry={entry}
              isSelected={isNumberSelected(selectedNumbers, entry.phone)}
              onToggle={props.onToggleNumber}
            />
          ))}
        </Animated.View>
      )}
    </View>
  );
});

interface NumberRowProps {
  entry: ContactNumber;
  isSelected: boolean;
  onToggle(entry: ContactNumber): void;
}

function NumberRow({ entry, isSelected, onToggle }: NumberRowProps) {
  const styles = useStyles();
  const { formatLabel, formatNumber } = useRecipientFormat();
  const recipient = createRecipient(entry, useAppSelector(selectRegion));
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onToggle(entry)}
      style={styles.numberRow}
    >
      <Checkbox state={isSelected} />
      <View style={styles.numberDetails}>
        <Text numberOfLines={1} adjustsFontSizeToFit>
          {formatNumber(recipient.phoneNumber)}
        </Text>
        <Text size="sm" emphasis="tertiary" numberOfLines={1}>
          {formatLabel(recipient)}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  expanded: { backgroundColor: colors.surfaceSecondary },
  header: { paddingEnd: spacing.xs },
  main: { flex: 1, paddingEnd: 0 },
  unselectable: { opacity: 0.3 },
  // The badge moves below the number where both do not fit on one line.
  details: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.xs
  },
  text: { flexGrow: 1, flexBasis: 130, maxWidth: "100%" },
  numbers: { paddingBottom: spacing.xs },
  numberRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
    paddingStart: 59,
    paddingEnd: PAGE_GUTTER
  },
  numberDetails: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    marginStart: 9
  }
}));
