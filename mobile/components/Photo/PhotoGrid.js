import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { cardSurface, space } from "../../styles/theme.js";
import FullScreenModal from "../Modal/FullScreenModal.js";
import IconButton from "../ui/IconButton.js";
import Touchable from "../ui/Touchable.js";
import Zoomable from "../ui/Zoomable.js";
import AnnotatedPhoto from "./AnnotatedPhoto.js";

/** Photos in two columns. Each opens full screen. With `onAnnotate` and `onRemove`, it edits them. */
export default function PhotoGrid({ photos, onAnnotate, onRemove }) {
  const [viewedId, setViewedId] = useState(null);
  const viewed = photos.find((photo) => photo.id === viewedId);
  if (photos.length === 0) return null;

  return (
    <View style={styles.grid}>
      {photos.map((photo) => (
        <View key={photo.id} style={styles.card}>
          <Touchable accessibilityHint="Opens it full screen" onPress={() => setViewedId(photo.id)}>
            <AnnotatedPhoto photo={photo} style={styles.thumbnail} />
          </Touchable>
          {onRemove && (
            <View style={styles.tools}>
              <IconButton
                icon="brush-outline"
                label="Annotate this photo"
                onPress={() => onAnnotate(photo)}
              />
              <IconButton
                icon="trash-outline"
                label="Remove this photo"
                tone="fail"
                onPress={() => onRemove(photo)}
              />
            </View>
          )}
        </View>
      ))}
      {viewed && (
        <FullScreenModal
          title={`Photo ${photos.indexOf(viewed) + 1} of ${photos.length}`}
          onClose={() => setViewedId(null)}
        >
          <Zoomable>
            <AnnotatedPhoto photo={viewed} style={styles.fullScreen} />
          </Zoomable>
        </FullScreenModal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: space.md,
  },
  card: { ...cardSurface, width: "48%", overflow: "hidden" },
  thumbnail: { aspectRatio: 4 / 3 },
  tools: { flexDirection: "row", justifyContent: "space-around" },
  fullScreen: { flex: 1 },
});
