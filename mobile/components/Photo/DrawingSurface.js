import { thinStroke, toFraction } from "@handrail/core/photos.js";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import AnnotationLayer from "./AnnotationLayer.js";

/** The points that make a shape, out of all those that the finger has passed. */
function pointsFor(shape, trail) {
  if (shape === "freehand") return thinStroke(trail);
  return shape === "text" ? [trail.at(-1)] : [trail[0], trail.at(-1)];
}

function isMark({ shape, points: [start, end] }) {
  if (shape === "freehand" || shape === "text") return true;
  return Math.hypot(end.x - start.x, end.y - start.y) > 0.01;
}

function createTrail() {
  let points = [];
  return { start: (point) => (points = [point]), extend: (point) => (points = [...points, point]) };
}

/**
 * Follows the finger with `pen`, an annotation without points. The stroke in progress is this
 * component's own state and layer, so the finished shapes are not drawn again while it moves.
 */
export default function DrawingSurface({ pen, size, sheet, onDrawn }) {
  const [trail] = useState(createTrail);
  const [stroke, setStroke] = useState(null);
  const shapeAlong = (points) => ({ ...pen, points: pointsFor(pen.shape, points) });

  const drag = Gesture.Pan()
    .withTestId("draw")
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((touch) => setStroke(shapeAlong(trail.start(toFraction(touch, size)))))
    .onUpdate((touch) => setStroke(shapeAlong(trail.extend(toFraction(touch, size)))))
    .onFinalize((touch) => {
      const finished = shapeAlong(trail.extend(toFraction(touch, size)));
      setStroke(null);
      if (isMark(finished)) onDrawn(finished);
    });

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {stroke && <AnnotationLayer annotations={[stroke]} sheet={sheet} />}
      </View>
    </GestureDetector>
  );
}
