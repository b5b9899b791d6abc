import Editor from "../../components/Form/Editor.js";
import EmptyState from "../../components/ui/EmptyState.js";
import Loaded from "../../components/ui/Loaded.js";
import { useOpenedDraft } from "../../hooks/useEditor.js";

const gone = (
  <EmptyState
    icon="lock-closed-outline"
    title="This is no longer a draft"
    text="It has been submitted or deleted, perhaps on another phone."
  />
);

export default function FormEditorScreen({ route }) {
  const opened = useOpenedDraft(route.params.id);
  return (
    <Loaded query={opened}>
      {(draft) => (draft ? <Editor key={draft.id} draft={draft} /> : gone)}
    </Loaded>
  );
}
