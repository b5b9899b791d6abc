import { YES_NO } from "@handrail/core/answers.js";
import { QUESTION_TYPES } from "@handrail/core/templates.js";
import { StyleSheet } from "react-native";
import { space } from "../../styles/theme.js";
import { joinParts } from "../../utils/format.js";
import AppText from "../ui/AppText.js";
import Card from "../ui/Card.js";
import IconButton from "../ui/IconButton.js";
import Inline from "../ui/Inline.js";
import NumberBadge from "../ui/NumberBadge.js";
import Stack from "../ui/Stack.js";
import { weightLabel } from "./QuestionModal.js";

function describe({ type, required, failAnswer, weight }, isScored) {
  const failing = failAnswer && `Fails on ${type === "yesno" ? YES_NO[failAnswer] : failAnswer}`;
  return joinParts(
    QUESTION_TYPES[type],
    required && "Required",
    failing,
    isScored && failAnswer && weightLabel(weight),
  );
}

export default function QuestionRow({
  question,
  number,
  isLast,
  isScored,
  onMove,
  onEdit,
  onRemove,
}) {
  return (
    <Card style={styles.card}>
      <Inline gap="md" style={styles.head}>
        <NumberBadge number={number} />
        <Stack gap="xs" grow>
          <AppText variant="label">{question.text}</AppText>
          <AppText variant="caption">{describe(question, isScored)}</AppText>
        </Stack>
      </Inline>
      <Inline style={styles.tools}>
        <IconButton
          icon="arrow-up"
          label={`Move question ${number} up`}
          disabled={number === 1}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="arrow-down"
          label={`Move question ${number} down`}
          disabled={isLast}
          onPress={() => onMove(1)}
        />
        <IconButton icon="create-outline" label={`Edit question ${number}`} onPress={onEdit} />
        <IconButton
          icon="trash-outline"
          label={`Remove question ${number}`}
          tone="fail"
          onPress={onRemove}
        />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: space.md, paddingBottom: 0 },
  head: { alignItems: "flex-start" },
  tools: { justifyContent: "flex-end" },
});
