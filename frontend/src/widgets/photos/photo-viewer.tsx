import { Image } from "expo-image";
import type { ReactElement, ReactNode } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/icon-button";
import { Row } from "@/components/layout";
import { Text } from "@/components/text";
import { colors, spacing } from "@/theme";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface PhotoViewerProps {
  uri: string;
  caption: string;
  footer?: ReactNode;
  onClose: () => void;
}

/** A full-screen photo that zooms with a pinch or a double tap. */
export function PhotoViewer({ uri, caption, footer, onClose }: PhotoViewerProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const scale = useSharedValue(1);
  // The visible part of the zoomed photo on each axis, from -0.5 to 0.5.
  const panX = useSharedValue(0);
  const panY = useSharedValue(0);

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const overflow = scale.get() - 1;
      if (overflow === 0) return;
      panX.set(clamp(panX.get() + changeX / (width * overflow), -0.5, 0.5));
      panY.set(clamp(panY.get() + changeY / (height * overflow), -0.5, 0.5));
    }),
  );
  const zoomStyle = useAnimatedStyle(() => {
    const overflow = scale.get() - 1;
    return {
      transform: [
        { translateX: panX.get() * width * overflow },
        { translateY: panY.get() * height * overflow },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={caption}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.viewer}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.fill}>
            <Animated.View style={[styles.fill, zoomStyle]}>
              <Image
                source={uri}
                accessibilityLabel={caption}
                contentFit="contain"
                cachePolicy="none"
                allowDownscaling={false}
                style={styles.fill}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <Row
          style={[
            styles.header,
            { paddingTop: top + spacing.md, paddingLeft: left + spacing.lg, paddingRight: right + spacing.lg },
          ]}
        >
          <Text variant="strong" numberOfLines={2} style={styles.fill}>
            {caption}
          </Text>
          <IconButton icon="close" accessibilityLabel="Close photo" onPress={onClose} />
        </Row>
        <View style={[styles.footer, { bottom: bottom + spacing.xl }]}>{footer}</View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: "hidden", backgroundColor: colors.background },
  fill: { flex: 1 },
  footer: { position: "absolute", alignSelf: "center" },
  header: {
    position: "absolute",
    left: 0,
    right: 0,
    paddingBottom: spacing.md,
    backgroundColor: colors.backdrop,
  },
});
