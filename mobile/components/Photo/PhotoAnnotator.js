import { LIMITS } from "@handrail/core/limits.js";
import { lengthProblem } from "@handrail/core/text.js";
import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { DISCARD_CHANGES, useConfirm } from "../../hooks/useConfirm.js";
import { space } from "../../styles/theme.js";
import Problem from "../Input/Problem.js";
import TextField from "../Input/TextField.js";
import FullScreenModal from "../Modal/FullScreenModal.js";
import Button from "../ui/Button.js";
import AnnotatedPhoto from "./AnnotatedPhoto.js";
import AnnotatorTools from "./AnnotatorTools.js";
import DrawingSurface from "./DrawingSurface.js";

const MIDDLE = { x: 0.5, y: 0.5 };

/** The Photo annotate screen. The marks are saved as their own layer, and the photo stays as it is. */
export default function PhotoAnnotator({ photo, onSave, onClose }) {
  const confirm = useConfirm();
  const [annotations, setAnnotations] = useState(photo.annotations);
  const [tool, setTool] = useState({ shape: "arrow", color: "red" });
  const [label, setLabel] = useState("");

  const isLabelling = tool.shape === "text";
  const pen = { ...tool, text: isLabelling ? label.trim() : "" };
  const isFull = annotations.length >= LIMITS.shapesPerPhoto;
  const tooLong = lengthProblem(pen.text, LIMITS.labelCharacters);
  const canDraw = !isFull && !tooLong && (!isLabelling || pen.text !== "");

  function add(annotation) {
    setAnnotations((earlier) => [...earlier, annotation]);
    setLabel("");
    Keyboard.dismiss();
  }

  function save() {
    if (tooLong) return;
    // A label that was typed but never placed is still wanted.
    const unplaced = isLabelling && canDraw ? [{ ...pen, points: [MIDDLE] }] : [];
    onSave([...annotations, ...unplaced]);
    onClose();
  }

  async function cancel() {
    const isUnchanged = annotations === photo.annotations && label === "";
    if (isUnchanged || (await confirm(DISCARD_CHANGES))) onClose();
  }

  const undo = (
    <Button
      label="Undo"
      icon="arrow-undo"
      kind="plain"
      disabled={annotations.length === 0}
      onPress={() => setAnnotations(annotations.slice(0, -1))}
    />
  );

  return (
    <FullScreenModal title="Annotate photo" action={undo} onClose={cancel}>
      {(isFull || isLabelling) && (
        <View style={styles.prompt}>
          {isFull ? (
            <Problem message={`A photo holds at most ${LIMITS.shapesPerPhoto} marks.`} />
          ) : (
            <TextField
              label="Type a label, then tap where it goes"
              value={label}
              onChange={setLabel}
              error={tooLong}
              enterKeyHint="done"
              autoFocus
            />
          )}
        </View>
      )}
      <AnnotatedPhoto photo={{ ...photo, annotations }} style={styles.canvas}>
        {(frame) => canDraw && <DrawingSurface {...frame} pen={pen} onDrawn={add} />}
      </AnnotatedPhoto>
      <AnnotatorTools tool={tool} onChange={setTool} onSave={save} />
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  prompt: { padding: space.md },
  canvas: { flex: 1 },
});
