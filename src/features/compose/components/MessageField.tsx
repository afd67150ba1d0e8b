import { useState } from "react";
import { View } from "react-native";
import { useTranslation } from "core/i18n/use-translation";
import { spacing } from "core/theme/metrics";
import { createThemedStyles } from "core/theme/use-theme";
import { useFaqAction } from "hooks/use-faq-action";
import { useAppSelector } from "hooks/use-store";
import { useTokenInsertion } from "hooks/use-token-insertion";
import { Button } from "shared/components/Button";
import { Input } from "shared/components/Input";
import { InputFrame } from "shared/components/InputFrame";
import { NameButton } from "shared/components/NameButton";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { joinDetails } from "shared/utils/join-details";
import { selectLimits } from "store/premium/selectors";
import { measureLongestText, splitAtNameTokens } from "store/sends/personalize";

interface MessageFieldProps {
  body: string;
  /** The first names to count with, from `findLongestNames`. */
  longestNames: readonly string[];
  canInsertName: boolean;
  hasError: boolean;
  onChange(body: string): void;
  onFocusChange(isFocused: boolean): void;
  onOpenTemplates(): unknown;
}

export function MessageField({
  body,
  longestNames,
  canInsertName,
  hasError,
  ...props
}: MessageFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getFaqAction = useFaqAction();
  const hasTemplates = useAppSelector(
    (state) => selectLimits(state).hasTemplates
  );
  const [isFocused, setIsFocused] = useState(false);
  const { insertToken, onSelectionChange } = useTokenInsertion(
    body,
    props.onChange
  );
  const { characterCount, segmentCount } = measureLongestText(
    body,
    longestNames
  );

  function changeFocus(hasFocus: boolean) {
    setIsFocused(hasFocus);
    props.onFocusChange(hasFocus);
  }

  return (
    <InputFrame isFocused={isFocused} hasError={hasError} style={styles.frame}>
      <View style={styles.editor}>
        <TokenHighlights body={body} />
        <Input
          aria-label={t("compose.messageLabel")}
          placeholder={t("compose.messagePlaceholder")}
          multiline
          value={body}
          onChangeText={props.onChange}
          onSelectionChange={onSelectionChange}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          style={styles.input}
        />
      </View>
      <View style={styles.toolbar}>
        <Button
          variant="outline"
          size="small"
          icon={hasTemplates ? "template" : "lock"}
          label={t("templates.title")}
          onPress={props.onOpenTemplates}
        />
        {canInsertName && <NameButton onPress={insertToken} />}
        <Touchable
          role="link"
          hitSlop={spacing.lg}
          onPress={getFaqAction("segments").onPress}
          style={styles.counter}
        >
          <Text size="xs" emphasis="subtle">
            {joinDetails(
              t("counts.characters", { count: characterCount }),
              t("counts.segments", { count: segmentCount })
            )}
          </Text>
        </Touchable>
      </View>
    </InputFrame>
  );
}

/**
 * An invisible copy of `body` behind the input. It tints the name tokens and
 * gives the field its height.
 */
function TokenHighlights({ body }: { body: string }) {
  const styles = useStyles();
  return (
    <Text aria-hidden style={styles.copy}>
      {splitAtNameTokens(`${body} `).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} style={styles.token}>
            {part}
          </Text>
        )
      )}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  editor: { flexGrow: 1, minHeight: 72 },
  copy: { color: colors.page },
  token: {
    color: colors.tones.accent.border,
    backgroundColor: colors.tones.accent.border
  },
  input: { position: "absolute", top: 0, bottom: 0, start: 0, end: 0 },
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm
  },
  counter: { marginStart: "auto", maxWidth: "100%", paddingVertical: 1 }
}));
