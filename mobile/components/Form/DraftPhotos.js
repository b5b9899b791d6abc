import { LIMITS } from "@handrail/core/limits.js";
import { photosOf } from "@handrail/core/photos.js";
import { useDraftValue } from "../../hooks/useEditor.js";
import PhotoEditor from "../Photo/PhotoEditor.js";

/** The photos of one answer, or without a `questionId`, of the form as a whole. */
export default function DraftPhotos({ draft, parentId, questionId = null, children }) {
  const photos = useDraftValue(draft, ({ form }) => form.photos);
  return (
    <PhotoEditor
      photos={photosOf(photos, parentId)}
      used={photos.length}
      limit={LIMITS.photosPerForm}
      target={{ formId: draft.id, questionId }}
      onAdd={(photo) => draft.addPhoto(photo, questionId)}
      onAnnotate={draft.annotatePhoto}
      onRemove={draft.removePhoto}
    >
      {children}
    </PhotoEditor>
  );
}
