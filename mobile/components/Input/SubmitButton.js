import { useIsAddingPhoto } from "../../hooks/usePhotos.js";
import Button from "../ui/Button.js";
import Inline from "../ui/Inline.js";
import Problem from "./Problem.js";

/**
 * Submits a form from useInputForm, and shows above itself why that did not work. A docked one
 * also points to marked fields, which may be scrolled out of view. Its children stand beside it.
 */
export default function SubmitButton({ form, isDocked = false, children, ...props }) {
  const isAddingPhoto = useIsAddingPhoto();
  return (
    <>
      <Problem
        message={form.refusal ?? (isDocked && form.hasErrors && "Check what is marked above.")}
      />
      <Inline>
        {children}
        <Button
          grow
          isBusy={form.isSubmitting}
          disabled={isAddingPhoto}
          onPress={form.submit}
          {...props}
        />
      </Inline>
    </>
  );
}
