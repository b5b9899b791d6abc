import { isNotApplicable, YES_NO } from "@handrail/core/answers.js";
import { isFailing } from "@handrail/core/scoring.js";
import { optionsOf } from "../../utils/options.js";
import ChoiceField from "../Input/ChoiceField.js";
import DateField from "../Input/DateField.js";
import NoteField from "../Input/NoteField.js";
import NumberField from "../Input/NumberField.js";
import Problem from "../Input/Problem.js";

/** How an option looks once it is chosen. */
function lookOf(question, value) {
  if (isFailing(question, value)) return { tone: "fail", icon: "close-circle" };
  if (question.failAnswer === null || isNotApplicable(question, value)) return {};
  return { tone: "pass", icon: "checkmark-circle" };
}

function choicesOf(question) {
  const options =
    question.type === "yesno"
      ? optionsOf(YES_NO)
      : question.options.map((value) => ({ value, label: value }));
  return options.map((option) => ({ ...option, ...lookOf(question, option.value) }));
}

export default function AnswerInput({ question, value, error, onChange, onChoose, onDone }) {
  const typed = { "aria-label": "Your answer", value, error, onChange };
  switch (question.type) {
    case "text":
      return <NoteField {...typed} placeholder="Your answer" />;
    case "number":
      return (
        <NumberField
          {...typed}
          placeholder="A number"
          enterKeyHint="next"
          onSubmitEditing={onDone}
        />
      );
    case "date":
      return (
        <DateField
          value={value}
          error={error}
          required={question.required}
          onChange={(date) => onChange(date ?? "")}
        />
      );
    case "photo":
      return <Problem message={error} />;
    default:
      return (
        <ChoiceField
          options={choicesOf(question)}
          value={value}
          error={error}
          onChange={onChoose}
        />
      );
  }
}
