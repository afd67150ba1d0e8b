import type { ReactNode } from "react";
import { View } from "react-native";
import type { Recipient } from "core/database/schema";
import { useRecipientFormat } from "hooks/use-recipient-format";
import { LabeledNumber } from "shared/components/LabeledNumber";
import { Text } from "shared/components/Text";
import { useRowStyles } from "shared/components/row-styles";
import { RecipientAvatar } from "./RecipientAvatar";

interface RecipientSummaryProps {
  recipient: Recipient; /** Shown beside the name. */
  badge?: ReactNode;
}

/** The avatar, name and number of one recipient, as the children of a row. */
export function RecipientSummary({ recipient, badge }: RecipientSummaryProps) {
  const rowStyles = useRowStyles();
  const { formatLabel, formatName, formatNumber } = useRecipientFormat();
  return (
    <>
      <RecipientAvatar recipient={recipient} />
      <View style={rowStyles.fill}>
        <View style={rowStyles.titleLine}>
          <Text weight="medium" numberOfLines={1} style={rowStyles.title}>
            {formatName(recipient)}
          </Text>
          {badge}
        </View>
        {recipient.contactId !== null && (
          <LabeledNumber
            label={formatLabel(recipient)}
            number={formatNumber(recipient.phoneNumber)}
          />
        )}
      </View>
    </>
  );
}
