import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { usePhotoSource } from "../../hooks/usePhotos.js";
import { colors, space } from "../../styles/theme.js";
import { describeAnnotations, sheetFor } from "../../utils/annotations.js";
import AppText from "../ui/AppText.js";
import AnnotationLayer from "./AnnotationLayer.js";

function absenceOf(photo, { isMissing, hasFailed }) {
  if (isMissing)
    return photo.uploadState === "pending"
      ? "Still to come"
      : "This photo was lost before it could be sent";
  return hasFailed ? "This photo needs a connection" : null;
}

/** A photo with its annotations, as large as fits. `children` is given the size that it is shown at. */
export default function AnnotatedPhoto({ photo, style, children }) {
  const { source, attempt, isMissing } = usePhotoSource(photo);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [loaded, setLoaded] = useState({});

  const sheet = sheetFor(photo.width ? photo : loaded);
  const scale = Math.min(room.width / sheet.width, room.height / sheet.height);
  const size = { width: sheet.width * scale, height: sheet.height * scale };
  const absence = absenceOf(photo, { isMissing, hasFailed: loaded.hasFailed });
  const marks = describeAnnotations(photo.annotations);

  return (
    <View
      testID="photo-frame"
      style={[styles.frame, style]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <View
        accessible
        role="img"
        aria-label={marks ? `Photo marked with: ${marks}` : "Photo"}
        style={size}
      >
        <Image
          key={attempt}
          source={source}
          contentFit="fill"
          onLoad={(event) => setLoaded(event.source)}
          onError={() => setLoaded({ hasFailed: true })}
          style={StyleSheet.absoluteFill}
        />
        {!absence && <AnnotationLayer annotations={photo.annotations} sheet={sheet} />}
        {children?.({ size, sheet })}
      </View>
      {absence && (
        <AppText variant="caption" style={styles.absence}>
          {absence}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.darkroom,
  },
  absence: { position: "absolute", padding: space.sm, color: colors.onColor, textAlign: "center" },
});
