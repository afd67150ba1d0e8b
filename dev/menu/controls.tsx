import type { ReactNode } from "react";
import { StyleSheet, Switch, View } from "react-native";
import { DevButton } from "../components/DevButton";
import { DevText } from "../components/DevText";

interface FieldProps {
  label: string;
  children: ReactNode;
}

/** A labelled row of buttons that wraps. */
export function Field({ label, children }: FieldProps) {
  return (
    <View role="group" aria-label={label} style={styles.field}>
      <DevText variant="caption">{label}</DevText>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

interface ChoiceProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function Choice<Value extends string>(props: ChoiceProps<Value>) {
  return (
    <Field label={props.label}>
      {props.values.map((value) => (
        <DevButton
          key={value}
          role="radio"
          label={value}
          aria-checked={value === props.value}
          isHighlighted={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </Field>
  );
}

interface ToggleProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function Toggle({ label, value, onChange }: ToggleProps) {
  return (
    <View style={styles.toggle}>
      <DevText style={styles.toggleLabel}>{label}</DevText>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  toggle: { minHeight: 32, flexDirection: "row", alignItems: "center" },
  toggleLabel: { flex: 1 }
});
