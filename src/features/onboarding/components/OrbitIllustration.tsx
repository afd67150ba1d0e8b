import { Image, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { radius } from "core/theme/metrics";
import { createThemedStyles } from "core/theme/use-theme";
import { Avatar } from "shared/components/Avatar";
const LOGO_MARK: number = require("assets/images/logo-mark.png");
const STAGGER_MS = 70;

/** `seed` selects a distinct color. `angle` is in degrees from the top. */
const SATELLITES = [
  { name: "B O", seed: "1", angle: 45 },
  { name: "M C", seed: "2", angle: 103 },
  { name: "D K", seed: "3", angle: 152 },
  { name: "H S", seed: "5", angle: 218 },
  { name: "N R", seed: "0", angle: 267 },
  { name: "A S", seed: "4", angle: 313 }
];

/** The logo with contacts around it. `size` is the outer ring's diameter. */
export function OrbitIllustration({ size }: { size: number }) {
  const styles = useStyles();
  const createSquare = (ratio: number) => ({
    width: size * ratio,
    height: size * ratio
  });
  return (
    <View aria-hidden style={[styles.centered, createSquare(1.12)]}>
      <View style={[styles.ring, createSquare(1)]} />
      <View style={[styles.ring, createSquare(0.72)]} />
      <View
        style={[
          styles.centered,
          styles.logo,
          createSquare(0.35),
          { borderRadius: size * 0.09 }
        ]}
      >
        <Image
          source={LOGO_MARK}
          resizeMode="contain"
          style={createSquare(0.21)}
        />
      </View>
      {SATELLITES.map(({ angle, ...avatar }, index) => {
        const radians = (angle * Math.PI) / 180;
        const translateX = (Math.sin(radians) * size) / 2;
        const translateY = (-Math.cos(radians) * size) / 2;
        return (
          <View
            key={angle}
            style={[
              styles.satellite,
              { transform: [{ translateX }, { translateY }] }
            ]}
          >
            <Animated.View entering={ZoomIn.delay(index * STAGGER_MS)}>
              <Avatar {...avatar} size={Math.round(size * 0.17)} />
            </Animated.View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  centered: { alignItems: "center", justifyContent: "center" },
  ring: {
    position: "absolute",
    borderWidth: 1,
    borderRadius: radius.full,
    borderColor: colors.divider
  },
  logo: {
    backgroundColor: colors.brand,
    boxShadow: "0 10px 28px rgba(21, 94, 239, 0.35)"
  },
  satellite: { position: "absolute" }
}));
