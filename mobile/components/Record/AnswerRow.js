import { StyleSheet, View } from "react-native";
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
        {onRaiseAction && (
          <View style={styles.raise}>
            <Button
              label="Action"
              aria-label={`Raise action on question ${question.order}`}
              icon="add"
              kind="plain"
              onPress={onRaiseAction}
            />
          </View>
        )}
      </Inline>
      {note !== "" && (
        <AppText selectable style={styles.note}>
          {note}
        </AppText>
      )}
      <PhotoGrid photos={photos} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  failed: { borderWidth: 1, borderColor: tones.fail.color },
  answer: { flexShrink: 1 },
  raise: { marginLeft: "auto", marginVertical: -space.sm, marginRight: -space.sm },
  note: { fontStyle: "italic" },
});
