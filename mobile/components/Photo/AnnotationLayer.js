import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path, Text } from "react-native-svg";
import { INKS, LABEL_HALOS, LINE_WIDTH, pathOf, placeLabel } from "../../utils/annotations.js";

const PEN = { strokeWidth: LINE_WIDTH, strokeLinecap: "round", strokeLinejoin: "round" };

const Shape = memo(function Shape({ annotation, width, height }) {
  const sheet = { width, height };
  const ink = INKS[annotation.color];
  if (annotation.shape !== "text")
    return <Path d={pathOf(annotation, sheet)} stroke={ink} fill="none" {...PEN} />;

  // The label is drawn twice, so that its halo lies behind the letters and not over them.
  const label = {
    ...placeLabel(annotation, sheet),
    fontFamily: "sans-serif",
    fontWeight: "bold",
    textAnchor: "middle",
  };
  return (
    <>
      <Text {...label} {...PEN} stroke={LABEL_HALOS[annotation.color]}>
        {annotation.text}
      </Text>
      <Text {...label} fill={ink}>
        {annotation.text}
      </Text>
    </>
  );
});

/** Lies over a photo and scales with it, so each shape lands on the same spot on any screen. */
export default function AnnotationLayer({ annotations, sheet }) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${sheet.width} ${sheet.height}`}
      style={styles.layer}
    >
      {annotations.map((annotation, index) => (
        <Shape key={index} annotation={annotation} {...sheet} />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", pointerEvents: "none" },
});
