import { signOffSchema } from "@handrail/core/forms.js";
import { useState } from "react";
import { useReview } from "../../hooks/useReview.js";
import { useSyncStatus } from "../../hooks/useSync.js";
import Bound from "../Input/Bound.js";
import NoteField from "../Input/NoteField.js";
import FormModal from "../Modal/FormModal.js";
import AppText from "../ui/AppText.js";
import Button from "../ui/Button.js";
import Inline from "../ui/Inline.js";

export default function ReviewButtons({ submission }) {
  const { newDecision, decide, signOff } = useReview(submission);
  const { isReachable } = useSyncStatus();
  const [returning, setReturning] = useState(null);

  return (
    <>
      {!isReachable && (
        <AppText variant="caption">You are offline. A decision needs a connection.</AppText>
      )}
      <Inline>
        <Button
          grow
          label="Return"
          icon="arrow-undo"
          kind="outline"
          onPress={() => setReturning(newDecision("returned"))}
        />
        <Button
          grow
          label="Sign off"
          icon="checkmark-done"
          isBusy={signOff.isRunning}
          onPress={signOff.run}
        />
      </Inline>
      {returning && (
        <FormModal
          title={`Return to ${submission.authorName}`}
          submitLabel="Return the form"
          schema={signOffSchema}
          defaultValues={returning}
          onSubmit={decide}
          onClose={() => setReturning(null)}
        >
          {(form) => (
            <Bound
              form={form}
              name="comment"
              as={NoteField}
              label="What needs to change?"
              required
              autoFocus
            />
          )}
        </FormModal>
      )}
    </>
  );
}
