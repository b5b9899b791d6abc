import { allActionPhotos, isAssigneeMove, mayMove, moveSchema } from "@handrail/core/actions.js";
import { useState } from "react";
import { useServices } from "../../context/ServicesContext.js";
import { useActionWork } from "../../hooks/useActions.js";
import Bound from "../Input/Bound.js";
import NoteField from "../Input/NoteField.js";
import FormModal from "../Modal/FormModal.js";
import Button from "../ui/Button.js";
import Inline from "../ui/Inline.js";
import PhotosField, { NEW_PHOTOS } from "./PhotosField.js";

const MOVES = {
  in_progress: { label: "Start", kind: "outline", submitLabel: "Mark as in progress" },
  done: { label: "Mark done", submitLabel: "Mark as done" },
  open: { label: "Reopen", kind: "outline", submitLabel: "Reopen the action" },
  verified: { label: "Verify", submitLabel: "Verify and close" },
};

export const movesFor = (user, action) =>
  Object.keys(MOVES).filter((toStatus) => mayMove(user, action, toStatus));

export default function MoveButtons({ action, moves }) {
  const { newId } = useServices();
  const work = useActionWork();
  const [move, setMove] = useState(null);

  return (
    <Inline>
      {moves.map((toStatus) => (
        <Button
          key={toStatus}
          grow
          label={MOVES[toStatus].label}
          kind={MOVES[toStatus].kind}
          onPress={() => setMove({ id: newId(), toStatus, comment: "", photos: [] })}
        />
      ))}
      {move && (
        <FormModal
          title={action.title}
          submitLabel={MOVES[move.toStatus].submitLabel}
          schema={moveSchema.safeExtend(NEW_PHOTOS)}
          defaultValues={move}
          onSubmit={(values) => work.move(action, values)}
          onClose={() => setMove(null)}
        >
          {(form) => (
            <>
              <Bound
                form={form}
                name="comment"
                as={NoteField}
                label="Comment"
                required={move.toStatus === "open"}
              />
              {isAssigneeMove(move.toStatus) && (
                <Bound
                  form={form}
                  name="photos"
                  as={PhotosField}
                  label="Evidence"
                  alreadyUsed={allActionPhotos(action).length}
                />
              )}
            </>
          )}
        </FormModal>
      )}
    </Inline>
  );
}
