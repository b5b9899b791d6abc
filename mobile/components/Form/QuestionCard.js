import { isCritical, isFailing } from "@handrail/core/scoring.js";
import { answerField } from "@handrail/core/submission.js";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useDraftValue } from "../../hooks/useEditor.js";
import { useRaiseAction } from "../../hooks/useRaiseAction.js";
import { colors, space } from "../../styles/theme.js";
import NoteField from "../Input/NoteField.js";
import AppText from "../ui/AppText.js";
import Badge from "../ui/Badge.js";
import Button from "../ui/Button.js";
import Card from "../ui/Card.js";
import Inline from "../ui/Inline.js";
import NumberBadge from "../ui/NumberBadge.js";
import ToolButton from "../ui/ToolButton.js";
import AnswerInput from "./AnswerInput.js";
import DraftPhotos from "./DraftPhotos.js";

export default function QuestionCard({ draft, editor, question, onNoteShown }) {
  const answer = useDraftValue(draft, ({ form }) =>
    form.answers.find((each) => each.questionId === question.id),
  );
  const raiseAction = useRaiseAction();
  const [wantsNote, setWantsNote] = useState(false);
  const { value = "", note = "" } = answer ?? {};
  const hasFailed = isFailing(question, value);

  function choose(chosen) {
    editor.choose(question, chosen);
    if (isFailing(question, chosen)) onNoteShown();
  }

  function writeNote(text) {
    // The field stays, even if the user deletes all that they wrote.
    setWantsNote(true);
    draft.setAnswer(question.id, { note: text });
  }

  return (
    <Card style={styles.card}>
      <Inline wrap>
        <NumberBadge number={question.order} />
        {isCritical(draft.template, question) && (
          <Badge label="Critical" icon="alert-circle" tone="fail" />
        )}
        {!question.required && <AppText variant="caption">Optional</AppText>}
      </Inline>
      <AppText variant="title" role="heading" aria-live="polite">
        {question.text}
        {question.required && (
          <AppText variant="title" tone="fail">
            &nbsp;*
          </AppText>
        )}
      </AppText>

      <AnswerInput
        question={question}
        value={value}
        error={editor.shownProblems()[answerField(question)]}
        onChange={(typed) => draft.setAnswer(question.id, { value: typed })}
        onChoose={choose}
        onDone={editor.moveOn}
      />

      {(wantsNote || hasFailed || note !== "") && (
        <NoteField
          label={hasFailed ? "What is wrong?" : "Your note"}
          value={note}
          onChange={writeNote}
          autoFocus={wantsNote}
        />
      )}

      <DraftPhotos draft={draft} parentId={answer?.id} questionId={question.id}>
        {({ add, isBusy }) => (
          <>
            {(question.type === "photo" || isBusy) && (
              <Button label="Add a photo" icon="camera" isBusy={isBusy} onPress={add} />
            )}
            <Inline style={styles.tools}>
              <ToolButton icon="create-outline" label="Note" onPress={() => setWantsNote(true)} />
              <ToolButton icon="camera-outline" label="Photo" onPress={add} />
              <ToolButton
                icon="flag-outline"
                label="Raise action"
                onPress={() => raiseAction(draft.current().form, question)}
              />
            </Inline>
          </>
        )}
      </DraftPhotos>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  tools: { paddingTop: space.xs, borderTopWidth: 1, borderTopColor: colors.divider },
});
