import { StyleSheet } from "react-native";
import { space, tones } from "../../styles/theme.js";
import PhotoGrid from "../Photo/PhotoGrid.js";
import AppText from "../ui/AppText.js";
import Badge from "../ui/Badge.js";
import Button from "../ui/Button.js";
import Card from "../ui/Card.js";
import Inline from "../ui/Inline.js";

export default function AnswerRow({
  row: { question, text, note, photos, isFailed, isCritical },
  onRaiseAction,
}) {
  return (
    <Card style={[styles.card, isFailed && styles.failed]}>
      <AppText
        tone={isFailed ? undefined : "neutral"}
      >{`${question.order}. ${question.text}`}</AppText>
      <Inline wrap>
        <AppText
          variant="heading"
          tone={isFailed ? "fail" : undefined}
          selectable
          style={styles.answer}
        >
          {text}
        </AppText>
        {isFailed && (
          <Badge label={isCritical ? "Critical fail" : "Failed"} icon="close-circle" tone="fail" />
        )}
      </Inline>
      {note !== "" && (
        <AppText selectable style={styles.note}>
          {note}
        </AppText>
      )}
      <PhotoGrid photos={photos} />
      {onRaiseAction && (
        <Button
          label="Raise action on this"
          icon="flag-outline"
          kind="outline"
          onPress={onRaiseAction}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  failed: { borderWidth: 1, borderColor: tones.fail.color },
  answer: { flexShrink: 1 },
  note: { fontStyle: "italic" },
});
