import { DISCARD_CHANGES, useConfirm } from "../../hooks/useConfirm.js";
import { useInputForm } from "../../hooks/useInputForm.js";
import SubmitButton from "../Input/SubmitButton.js";
import Screen from "../ui/Screen.js";
import FullScreenModal from "./FullScreenModal.js";

/**
 * A short form over the current screen. `children` is given the form to bind its fields to. It
 * closes once `onSubmit` has succeeded, and asks before it closes on anything unsaved.
 */
export default function FormModal({
  title,
  submitLabel,
  schema,
  defaultValues,
  onSubmit,
  onClose,
  children,
}) {
  const confirm = useConfirm();
  const form = useInputForm({
    schema,
    defaultValues,
    async onSubmit(values) {
      await onSubmit(values);
      onClose();
    },
  });

  async function cancel() {
    if (!form.isDirty || (await confirm(DISCARD_CHANGES))) onClose();
  }

  return (
    <FullScreenModal title={title} onClose={cancel}>
      <Screen footer={<SubmitButton isDocked form={form} label={submitLabel} />}>
        {children(form)}
      </Screen>
    </FullScreenModal>
  );
}
