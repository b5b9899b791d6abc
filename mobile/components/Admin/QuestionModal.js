import { isNotApplicable, YES_NO } from "@handrail/core/answers.js";
import { CRITICAL_WEIGHT } from "@handrail/core/scoring.js";
import { canFail, QUESTION_TYPES, questionSchema } from "@handrail/core/templates.js";
import { isBlank } from "@handrail/core/text.js";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { optionsOf } from "../../utils/options.js";
import Bound from "../Input/Bound.js";
import CheckField from "../Input/CheckField.js";
import SelectField from "../Input/SelectField.js";
import TextField from "../Input/TextField.js";
import FormModal from "../Modal/FormModal.js";

const USUAL_WEIGHT = 5;

export const NEW_QUESTION = {
  text: "",
  type: "yesno",
  options: [],
  required: true,
  failAnswer: "no",
  weight: USUAL_WEIGHT,
};

export const weightLabel = (weight) =>
  weight === CRITICAL_WEIGHT ? "Critical" : `Weight ${weight}`;

const WEIGHT_OPTIONS = Array.from({ length: CRITICAL_WEIGHT + 1 }, (_, value) => ({
  value,
  label: weightLabel(value),
  description: value === CRITICAL_WEIGHT && "Weighs 10, and failing it fails the whole form",
})).reverse();

/** Blank lines, and a failing answer left over from another type, are not the user's mistakes. */
const schema = z.preprocess(
  (question) => ({
    ...question,
    options: question.options.filter((option) => !isBlank(option)),
    failAnswer: canFail(question) ? question.failAnswer : null,
  }),
  questionSchema,
);

function OptionLines({ value, onChange, ...props }) {
  return (
    <TextField
      multiline
      value={value.join("\n")}
      onChange={(text) => onChange(text.split("\n"))}
      {...props}
    />
  );
}

function failOptionsOf(question) {
  const typed = new Set(question.options.map((option) => option.trim()).filter(Boolean));
  const answers =
    question.type === "yesno"
      ? optionsOf(YES_NO)
      : [...typed].map((value) => ({ value, label: value }));
  return [
    { value: null, label: "None" },
    ...answers.filter(({ value }) => !isNotApplicable(question, value)),
  ];
}

function QuestionFields({ form, isScored }) {
  const question = useWatch({ control: form.control });
  function changeType(type) {
    if (type === question.type) return;
    form.setValue("type", type, { shouldDirty: true });
    form.setValue("failAnswer", type === "yesno" ? "no" : null);
  }

  return (
    <>
      <Bound form={form} name="text" label="Question" required multiline />
      <Bound
        form={form}
        name="type"
        as={SelectField}
        label="Type"
        options={optionsOf(QUESTION_TYPES)}
        onChange={changeType}
      />
      {question.type === "choice" && (
        <Bound
          form={form}
          name="options"
          as={OptionLines}
          label="Options"
          hint="One on each line."
          required
        />
      )}
      {canFail(question) && (
        <Bound
          form={form}
          name="failAnswer"
          as={SelectField}
          label="Failing answer"
          options={failOptionsOf(question)}
        />
      )}
      {isScored && question.failAnswer && (
        <Bound form={form} name="weight" as={SelectField} label="Weight" options={WEIGHT_OPTIONS} />
      )}
      <Bound
        form={form}
        name="required"
        as={CheckField}
        label="Required"
        hint="The form cannot be submitted without an answer."
      />
    </>
  );
}

export default function QuestionModal({ question, isScored, onSave, onClose }) {
  const start = { ...question, weight: question.failAnswer ? question.weight : USUAL_WEIGHT };
  return (
    <FormModal
      title={question.text ? "Edit question" : "New question"}
      submitLabel="Save question"
      schema={schema}
      defaultValues={start}
      onSubmit={onSave}
      onClose={onClose}
    >
      {(form) => <QuestionFields form={form} isScored={isScored} />}
    </FormModal>
  );
}
