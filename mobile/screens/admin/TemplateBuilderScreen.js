import TemplateBuilder from "../../components/Admin/TemplateBuilder.js";
import Loaded from "../../components/ui/Loaded.js";
import { useTemplateToEdit } from "../../hooks/useAdmin.js";

const BLANK = {
  name: "",
  kind: "inspection",
  scored: true,
  passMark: 80,
  regulationRefs: [],
  questions: [],
};

function SavedTemplate({ id }) {
  const query = useTemplateToEdit(id);
  return <Loaded query={query}>{(template) => <TemplateBuilder template={template} />}</Loaded>;
}

export default function TemplateBuilderScreen({ route }) {
  const { id, isNew } = route.params;
  return isNew ? <TemplateBuilder template={{ ...BLANK, id }} /> : <SavedTemplate id={id} />;
}
