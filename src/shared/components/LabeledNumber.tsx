import { StyleSheet, View } from "react-native";
import { DETAIL_SEPARATOR } from "shared/utils/join-details";
import { Text } from "./Text";

interface LabeledNumberProps {
  label: string;
  number: string;
}

/** A line that can wrap after `label`, and never inside `number`. */
export function LabeledNumber({ label, number }: LabeledNumberProps) {
  return (
    <View style={styles.line}>
      <Text size="sm" emphasis="tertiary" style={styles.text}>
        {label + DETAIL_SEPARATOR}
      </Text>
      <Text
        size="sm"
        emphasis="tertiary"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.text}
      >
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", maxWidth: "100%" },
  text: { maxWidth: "100%" }
});
