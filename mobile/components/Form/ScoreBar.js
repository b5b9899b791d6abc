import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDraftValue } from "../../hooks/useEditor.js";
import { colors, space } from "../../styles/theme.js";
import { questionStates } from "../../utils/editorSteps.js";
import Button from "../ui/Button.js";
import Inline from "../ui/Inline.js";
import ProgressBar from "../ui/ProgressBar.js";
import JumpList from "./JumpList.js";
import LiveScore from "./LiveScore.js";

/** Progress and the live score, always in view. It opens the jump list. */
export default function ScoreBar({ draft, editor }) {
  const form = useDraftValue(draft, (state) => state.form);
  const [isListOpen, setIsListOpen] = useState(false);
  const { template } = draft;

  const states = questionStates(form, template);
  const open = template.questions.filter((question) => states.get(question.id) === "open");
  const total = template.questions.length;
  const answered = total - open.length;
  const hasGaps = open.some((question) => question.required || question.weight > 0);

  return (
    <View style={styles.bar}>
      <Inline wrap style={styles.figures}>
        <Button
          kind="plain"
          icon="list"
          label={`${answered} of ${total}`}
          aria-label={`${answered} of ${total} answered. Show all questions`}
          onPress={() => setIsListOpen(true)}
        />
        {template.scored && (
          <LiveScore template={template} answers={form.answers} hasGaps={hasGaps} />
        )}
      </Inline>
      <ProgressBar label="Questions answered" fraction={answered / total} />
      {isListOpen && (
        <JumpList
          template={template}
          editor={editor}
          states={states}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  figures: { justifyContent: "space-between", marginLeft: -space.sm, columnGap: 0, rowGap: 0 },
});
