import { useState } from "react";
import { detailsTitleOf } from "../../utils/editorSteps.js";
import Segments from "../Input/Segments.js";
import OptionSheet from "../Modal/OptionSheet.js";

const LOOKS = {
  open: { description: "Open", icon: "ellipse-outline", tone: "neutral" },
  failed: { description: "Failed", icon: "close-circle", tone: "fail" },
  answered: { description: "Answered", icon: "checkmark-circle", tone: "pass" },
};

export default function JumpList({ template, editor, states, onClose }) {
  const [filter, setFilter] = useState("all");

  const steps = editor.steps.map(({ question }, index) => {
    if (!question)
      return { value: index, label: detailsTitleOf(template), icon: "document-text-outline" };
    const state = states.get(question.id);
    return { value: index, state, label: `${question.order}. ${question.text}`, ...LOOKS[state] };
  });
  const inState = (state) => steps.filter((step) => step.state === state);
  const filters = [
    { value: "all", label: "All" },
    { value: "open", label: `Open (${inState("open").length})` },
    { value: "failed", label: `Failed (${inState("failed").length})` },
  ];

  return (
    <OptionSheet
      title="Go to question"
      header={<Segments options={filters} value={filter} onChange={setFilter} />}
      options={filter === "all" ? steps : inState(filter)}
      value={editor.position}
      onChoose={editor.goTo}
      onClose={onClose}
    />
  );
}
