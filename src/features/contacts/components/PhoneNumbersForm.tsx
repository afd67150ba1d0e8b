import { useFormik } from "formik";
import { StyleSheet } from "react-native";
import { useTranslation } from "core/i18n/use-translation";
import { useAppSelector } from "hooks/use-store";
import { Button } from "shared/components/Button";
import { TextField } from "shared/components/TextField";
import { DrawerBody } from "shared/components/drawer/DrawerBody";
import {
  MAX_PHONE_NUMBER_LIST_LENGTH,
  parsePhoneNumberList
} from "shared/utils/phone-number";
import { selectRegion } from "store/contacts/selectors";

const MAX_QUOTED_LENGTH = 40;

interface PhoneNumbersFormProps {
  initialText: string;
  onChangeText(text: string): void;
  onSubmit(phoneNumbers: string[]): void;
}

export function PhoneNumbersForm({
  initialText,
  onChangeText,
  onSubmit
}: PhoneNumbersFormProps) {
  const { t } = useTranslation();
  const region = useAppSelector(selectRegion);

  function getError(text: string) {
    if (text.length > MAX_PHONE_NUMBER_LIST_LENGTH) {
      return t("errors.tooLong", { max: MAX_PHONE_NUMBER_LIST_LENGTH });
    }
    const { phoneNumbers, invalidEntries } = parsePhoneNumberList(text, region);
    const [invalidEntry] = invalidEntries;
    if (invalidEntry !== undefined) {
      const entry = [...invalidEntry].slice(0, MAX_QUOTED_LENGTH).join("");
      return t("contacts.numbersInvalid", { entry });
    }
    return phoneNumbers.length === 0 ? t("contacts.numbersEmpty") : undefined;
  }

  const form = useFormik({
    initialValues: { text: initialText },
    // A long list is too slow to parse on each keystroke.
    validateOnChange: false,
    validate: ({ text }) => {
      const error = getError(text);
      return error ? { text: error } : undefined;
    },
    onSubmit: ({ text }) =>
      onSubmit(parsePhoneNumberList(text, region).phoneNumbers)
  });

  return (
    <DrawerBody title={t("contacts.typeNumbers")}>
      <TextField
        label={t("contacts.numbersLabel")}
        hint={t("contacts.numbersHint")}
        value={form.values.text}
        error={form.errors.text}
        autoFocus
        autoCorrect={false}
        multiline
        // The phone pad has no key for a new line.
        keyboardType="numbers-and-punctuation"
        style={styles.input}
        onChangeText={(text) => {
          onChangeText(text);
          form.resetForm({ values: { text } });
        }}
      />
      <Button label={t("contacts.addNumbers")} onPress={form.submitForm} />
    </DrawerBody>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 96,
    maxHeight: 144,
    writingDirection: "ltr",
    textAlign: "left"
  }
});
