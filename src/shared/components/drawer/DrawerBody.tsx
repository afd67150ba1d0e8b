import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme/metrics";
import { Text } from "shared/components/Text";

interface DrawerBodyProps {
  title: string;
  description?: string;
  /** Shown above the title, which it centers. */
  image?: ReactNode;
  children?: ReactNode;
}

/** The padded column that holds a drawer's title and controls. */
export function DrawerBody({
  title,
  description,
  image,
  children
}: DrawerBodyProps) {
  const isCentered = image !== undefined;
  return (
    <View style={styles.body}>
      {image && <View style={styles.image}>{image}</View>}
      <View style={styles.heading}>
        <Text role="heading" size="xl" weight="bold" isCentered={isCentered}>
          {title}
        </Text>
        {description !== undefined && (
          <Text emphasis="tertiary" isCentered={isCentered}>
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    gap: spacing.xl,
    paddingHorizontal: spacing["2xl"],
    paddingTop: spacing.xs
  },
  image: { alignItems: "center", paddingTop: spacing.md },
  heading: { gap: spacing.xs }
});
