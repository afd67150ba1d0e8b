import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "core/i18n/use-translation";
import type { Tone } from "core/theme/colors";
import type { IconName } from "core/theme/icons";
import { spacing } from "core/theme/metrics";
import { Button } from "shared/components/Button";
import type { ButtonVariant } from "shared/components/Button";
import { IconTile } from "shared/components/IconTile";
import { OptionRow } from "shared/components/OptionRow";
import type { OptionRowProps } from "shared/components/OptionRow";
import { DrawerBody } from "./DrawerBody";
import { ListDrawerHeader } from "./ListDrawerHeader";
import { useShowDrawer } from "./use-drawer";

interface Heading {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
}

interface Question<Value> extends Heading {
  choices: { value: Value; label: string; variant: ButtonVariant }[];
}

interface Confirmation extends Heading {
  confirmLabel: string;
  cancelLabel?: string;
}

interface Menu<Value> {
  title: string;
  options: (Omit<OptionRowProps, "onPress"> & { value: Value })[];
}

/** The standard drawers. Each resolves after its drawer has closed. */
export function usePrompts() {
  const { t } = useTranslation();
  const showDrawer = useShowDrawer();

  return useMemo(() => {
    function askQuestion<const Value>({
      icon,
      tone,
      choices,
      ...heading
    }: Question<Value>) {
      return showDrawer<Value>((close) => (
        <DrawerBody
          {...heading}
          image={<IconTile icon={icon} tone={tone} size={56} />}
        >
          <View style={styles.choices}>
            {choices.map(({ value, ...button }) => (
              <Button
                key={button.label}
                {...button}
                onPress={() => close(value)}
              />
            ))}
          </View>
        </DrawerBody>
      ));
    }

    async function askConfirmation({
      confirmLabel,
      cancelLabel = t("common.cancel"),
      ...heading
    }: Confirmation) {
      const variant = heading.tone === "error" ? "destructive" : "primary";
      const isConfirmed = await askQuestion({
        ...heading,
        choices: [
          { value: true, label: confirmLabel, variant },
          { value: false, label: cancelLabel, variant: "outline" }
        ]
      });
      return isConfirmed ?? false;
    }

    function showMenu<const Value>({ title, options }: Menu<Value>) {
      return showDrawer<Value>((close) => (
        <>
          <ListDrawerHeader title={title} onClose={close} />
          {options.map(({ value, ...row }, index) => (
            <OptionRow key={index} {...row} onPress={() => close(value)} />
          ))}
        </>
      ));
    }

    return { askConfirmation, askQuestion, showMenu };
  }, [showDrawer, t]);
}

const styles = StyleSheet.create({
  choices: { gap: spacing.md, paddingTop: spacing.xs }
});
