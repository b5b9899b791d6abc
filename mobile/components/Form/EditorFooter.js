import { useDraftValue } from "../../hooks/useEditor.js";
import { useIsAddingPhoto } from "../../hooks/usePhotos.js";
import Banner from "../ui/Banner.js";
import Button from "../ui/Button.js";
import IconButton from "../ui/IconButton.js";
import Inline from "../ui/Inline.js";

/** Submit is always there, since it leads to the first gap. It stands out once there is none. */
export default function EditorFooter({ draft, editor }) {
  const { steps, position, goTo, submit } = editor;
  const isComplete = useDraftValue(draft, editor.isComplete);
  const isUnsaved = useDraftValue(draft, (state) => state.isUnsaved);
  const isAddingPhoto = useIsAddingPhoto();
  const isLast = position === steps.length - 1;

  return (
    <>
      {isUnsaved && (
        <Banner
          tone="fail"
          icon="alert-circle"
          title="Not saved"
          text="The phone's storage may be full. Free some space, then tap here."
          onPress={draft.saveAgain}
        />
      )}
      <Inline>
        <IconButton
          icon="arrow-back"
          label="Previous question"
          disabled={position === 0}
          onPress={() => goTo(position - 1)}
        />
        {!isLast && <Button grow label="Next" kind="outline" onPress={() => goTo(position + 1)} />}
        <Button
          grow
          label="Submit"
          kind={isComplete || isLast ? "solid" : "outline"}
          isBusy={submit.isRunning}
          disabled={isAddingPhoto}
          onPress={submit.run}
        />
      </Inline>
    </>
  );
}
