import { DateTime } from "luxon";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useServices } from "../../context/ServicesContext.js";
import { formatDate, formatMoment } from "../../utils/format.js";
import Button from "../ui/Button.js";
import IconButton from "../ui/IconButton.js";
import Inline from "../ui/Inline.js";
import Stack from "../ui/Stack.js";
import Field from "./Field.js";
import PickerBox from "./PickerBox.js";

// A calendar date is read off the picker's local day, so that it never passes through UTC.
const MODES = {
  date: { format: formatDate, toValue: (picked) => DateTime.fromJSDate(picked).toISODate() },
  datetime: { format: formatMoment, toValue: (picked) => picked.toISOString() },
};

/** Its value is a calendar date, or with `mode="datetime"` an instant. It is null when not set. */
export default function DateField({
  label,
  hint,
  required,
  error,
  value,
  onChange,
  mode = "date",
}) {
  const { DatePicker, clock } = useServices();
  const [openedAt, setOpenedAt] = useState(null);
  const { format, toValue } = MODES[mode];
  const shown = openedAt && DateTime.fromISO(value || openedAt).toJSDate();
  const close = () => setOpenedAt(null);

  function open() {
    Keyboard.dismiss();
    setOpenedAt(clock.now());
  }
  function accept() {
    onChange(toValue(shown));
    close();
  }

  return (
    <Field label={label} hint={hint} required={required} error={error}>
      <Inline gap="xs">
        <Stack grow>
          <PickerBox
            label={label ?? "Date"}
            text={value ? format(value) : null}
            placeholder="Not set"
            icon="calendar-outline"
            isWrong={Boolean(error)}
            onPress={open}
          />
        </Stack>
        {Boolean(value) && !required && (
          <IconButton
            icon="close-circle"
            label="Clear the date"
            tone="neutral"
            onPress={() => onChange(null)}
          />
        )}
      </Inline>
      {shown && (
        <>
          <DatePicker
            mode={mode}
            value={shown}
            onChange={(picked) => onChange(toValue(picked))}
            onClose={close}
          />
          <Button label="Use this date" kind="outline" onPress={accept} />
        </>
      )}
    </Field>
  );
}
