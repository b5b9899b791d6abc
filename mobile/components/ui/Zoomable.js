import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";

const MOST_ZOOM = 6;
const DOUBLE_TAP_ZOOM = 2.5;

/** Fills its parent. Pinch or double-tap to zoom, and drag to move about. */
export default function Zoomable({ children }) {
  const frame = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  function moveTo({ scale, x, y }) {
    "worklet";
    const zoom = clamp(scale, 1, MOST_ZOOM);
    const slackX = (frame.get().width * (zoom - 1)) / 2;
    const slackY = (frame.get().height * (zoom - 1)) / 2;
    view.set({ scale: zoom, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) });
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    moveTo({ ...view.get(), scale: view.get().scale * scaleChange });
  });
  const drag = Gesture.Pan().onChange(({ changeX, changeY }) => {
    moveTo({ ...view.get(), x: view.get().x + changeX, y: view.get().y + changeY });
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      moveTo({ scale: view.get().scale > 1 ? 1 : DOUBLE_TAP_ZOOM, x: 0, y: 0 });
    });

  const transform = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}
      >
        <Animated.View style={[styles.content, transform]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  content: { flex: 1 },
});
