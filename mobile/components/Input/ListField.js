import { StyleSheet } from "react-native";
import { radius, space, tones } from "../../styles/theme.js";
import AppText from "../ui/AppText.js";
import Button from "../ui/Button.js";
import IconButton from "../ui/IconButton.js";
import Inline from "../ui/Inline.js";
import Field from "./Field.js";

/** A short list that is added to and removed from. `texts` are its items as they are shown. */
export default function ListField({
  label,
  hint,
  error,
  texts,
  addLabel,
  canAdd = true,
  onAdd,
  onEdit,
  onRemove,
  children,
}) {
  return (
    <Field label={label} hint={hint} error={error}>
      {texts.map((text, index) => (
        <Inline key={index} gap="xs" style={styles.item}>
          <AppText style={styles.text}>{text}</AppText>
          {onEdit && (
            <IconButton
              icon="create-outline"
              label={`Edit ${text}`}
              onPress={() => onEdit(index)}
            />
          )}
          <IconButton
            icon="close"
            label={`Remove ${text}`}
            tone="neutral"
            onPress={() => onRemove(index)}
          />
        </Inline>
      ))}
      {canAdd && <Button label={addLabel} icon="add" kind="outline" onPress={onAdd} />}
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  item: {
    paddingLeft: space.md,
    borderRadius: radius.control,
    backgroundColor: tones.primary.tint,
  },
  text: { flex: 1, paddingVertical: space.sm },
});
