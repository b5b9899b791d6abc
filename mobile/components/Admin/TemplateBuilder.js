import { KINDS } from "@handrail/core/forms.js";
import { LIMITS } from "@handrail/core/limits.js";
import { templateSchema } from "@handrail/core/templates.js";
import { countOf } from "@handrail/core/text.js";
import { useState } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { toast } from "sonner-native";
import { useServices } from "../../context/ServicesContext.js";
import { useTemplateWork } from "../../hooks/useAdmin.js";
import { useConfirm } from "../../hooks/useConfirm.js";
import { useScreenForm } from "../../hooks/useScreenForm.js";
import { optionsOf } from "../../utils/options.js";
import ReferencesField from "../Document/ReferencesField.js";
import Bound from "../Input/Bound.js";
import CheckField from "../Input/CheckField.js";
import SelectField from "../Input/SelectField.js";
import SubmitButton from "../Input/SubmitButton.js";
import OfflineNote from "../Outbox/OfflineNote.js";
import Button from "../ui/Button.js";
import EmptyState from "../ui/EmptyState.js";
import ListScreen from "../ui/ListScreen.js";
import Section from "../ui/Section.js";
import QuestionModal, { NEW_QUESTION } from "./QuestionModal.js";
import QuestionRow from "./QuestionRow.js";

export default function TemplateBuilder({ template }) {
  const { newId } = useServices();
  const confirm = useConfirm();
  const work = useTemplateWork(template.id);
  const [edited, setEdited] = useState(null);

  const form = useScreenForm({
    schema: templateSchema,
    defaultValues: template,
    async onSubmit(details, choice) {
      const { version } = await work[choice](details);
      toast.success(
        choice === "publish" ? `Published as version ${version}.` : "Saved, and not published.",
      );
    },
  });
  const isScored = useWatch({ control: form.control, name: "scored" });
  const {
    fields: questions,
    append,
    update,
    swap,
    remove,
  } = useFieldArray({ control: form.control, name: "questions", keyName: "key" });

  async function removeQuestion(question, index) {
    if (await confirm({ title: "Remove this question?", message: question.text, action: "Remove" }))
      remove(index);
  }
  const saveQuestion = (question) =>
    edited.index < questions.length ? update(edited.index, question) : append(question);
  const addQuestion = () =>
    setEdited({ index: questions.length, question: { ...NEW_QUESTION, id: newId() } });

  const header = (
    <>
      <OfflineNote text="Saving needs a connection. What you enter stays on this screen." />
      <Bound form={form} name="name" label="Name" required />
      <Bound form={form} name="kind" as={SelectField} label="Kind" options={optionsOf(KINDS)} />
      <Bound
        form={form}
        name="scored"
        as={CheckField}
        label="Scored"
        hint="Each form gets a score, and a pass or fail."
      />
      {isScored && (
        <Bound form={form} name="passMark" label="Pass mark, in percent" inputMode="numeric" />
      )}
      <Bound form={form} name="regulationRefs" as={ReferencesField} />
      <Section title={countOf(questions.length, "question")} />
    </>
  );

  const footer = (
    <>
      <Button
        label="Add a question"
        icon="add"
        kind="outline"
        disabled={questions.length >= LIMITS.questionsPerTemplate}
        onPress={addQuestion}
      />
      <SubmitButton isDocked form={form} label="Publish" onPress={() => form.submit("publish")}>
        <Button
          grow
          label="Save draft"
          kind="outline"
          disabled={form.isSubmitting}
          onPress={() => form.submit("save")}
        />
      </SubmitButton>
    </>
  );

  return (
    <>
      <ListScreen
        query={{ data: questions }}
        header={header}
        footer={footer}
        empty={<EmptyState icon="help-circle-outline" title="Add the first question" />}
        renderItem={(question, index) => (
          <QuestionRow
            question={question}
            number={index + 1}
            isLast={index === questions.length - 1}
            isScored={isScored}
            onMove={(step) => swap(index, index + step)}
            onEdit={() => setEdited({ index, question })}
            onRemove={() => removeQuestion(question, index)}
          />
        )}
      />
      {edited && (
        <QuestionModal
          question={edited.question}
          isScored={isScored}
          onSave={saveQuestion}
          onClose={() => setEdited(null)}
        />
      )}
    </>
  );
}
