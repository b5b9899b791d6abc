import { LIMITS } from "@handrail/core/limits.js";
import { z } from "zod";
import Field from "../Input/Field.js";
import PhotoEditor from "../Photo/PhotoEditor.js";
import Stack from "../ui/Stack.js";

/** Photos that are not queued yet still carry their cache address, which core's schemas would drop. */
export const NEW_PHOTOS = { photos: z.array(z.any()) };

/** New photos for an action. `alreadyUsed` counts those that it has from earlier. */
export default function PhotosField({ label, value, onChange, alreadyUsed = 0 }) {
  const used = alreadyUsed + value.length;
  return (
    <Field label={label} hint={`${used} of ${LIMITS.photosPerAction} photos used on this action`}>
      <Stack>
        <PhotoEditor
          photos={value}
          used={used}
          limit={LIMITS.photosPerAction}
          onAdd={(photo) => onChange([...value, photo])}
          onAnnotate={(id, annotations) =>
            onChange(value.map((photo) => (photo.id === id ? { ...photo, annotations } : photo)))
          }
          onRemove={(id) => onChange(value.filter((photo) => photo.id !== id))}
        />
      </Stack>
    </Field>
  );
}
