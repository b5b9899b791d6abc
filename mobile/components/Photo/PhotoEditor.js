import { useState } from "react";
import { useServices } from "../../context/ServicesContext.js";
import { useConfirm } from "../../hooks/useConfirm.js";
import { usePhotoPicker } from "../../hooks/usePhotos.js";
import OptionSheet from "../Modal/OptionSheet.js";
import Button from "../ui/Button.js";
import PhotoAnnotator from "./PhotoAnnotator.js";
import PhotoGrid from "./PhotoGrid.js";

const SOURCES = [
  { value: "camera", label: "Take a photo", icon: "camera-outline" },
  { value: "library", label: "Choose from library", icon: "images-outline" },
];

const REMOVE = {
  title: "Remove this photo?",
  message: "Its annotations go with it.",
  action: "Remove",
};

const addButton = ({ add, isBusy }) => (
  <Button label="Add a photo" icon="camera-outline" kind="outline" isBusy={isBusy} onPress={add} />
);

/**
 * Adds, annotates and removes photos. `used` of `limit` are taken on the whole record. `children`
 * may draw its own button, and is given `{ add, isBusy }`.
 */
export default function PhotoEditor({
  photos,
  used,
  limit,
  target,
  onAdd,
  onAnnotate,
  onRemove,
  children = addButton,
}) {
  const { alert } = useServices();
  const confirm = useConfirm();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [annotated, setAnnotated] = useState(null);

  const picker = usePhotoPicker({
    target,
    async onPicked(photo) {
      await onAdd(photo);
      setAnnotated(photo);
    },
  });

  function add() {
    if (used < limit) setIsChoosingSource(true);
    else alert(`All ${limit} photos are used`, "Remove one to make room for another.");
  }

  async function remove(photo) {
    if (await confirm(REMOVE)) onRemove(photo.id);
  }

  return (
    <>
      <PhotoGrid photos={photos} onAnnotate={setAnnotated} onRemove={remove} />
      {children({ add, isBusy: picker.isRunning })}
      {isChoosingSource && (
        <OptionSheet
          title={`Add photo ${used + 1} of ${limit}`}
          options={SOURCES}
          onChoose={picker.run}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
      {annotated && (
        <PhotoAnnotator
          photo={annotated}
          onSave={(annotations) => onAnnotate(annotated.id, annotations)}
          onClose={() => setAnnotated(null)}
        />
      )}
    </>
  );
}
