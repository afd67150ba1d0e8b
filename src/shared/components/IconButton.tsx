import type { IconName } from "core/theme/icons";
import { getHitSlop, MIN_TOUCH_SIZE, radius } from "core/theme/metrics";
import { createThemedStyles } from "core/theme/use-theme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const OUTLINED_SIZE = 40;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  isOutlined?: boolean;
  iconSize?: number;
  color?: string;
  "aria-expanded"?: boolean;
}

export function IconButton({
  icon,
  label,
  isOutlined = false,
  iconSize = 20,
  color,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-label={label}
      hitSlop={isOutlined ? getHitSlop(OUTLINED_SIZE) : 0}
      style={[styles.button, isOutlined && styles.outlined]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center"
  },
  outlined: {
    width: OUTLINED_SIZE,
    height: OUTLINED_SIZE,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.border,
    backgroundColor: colors.page
  }
}));
