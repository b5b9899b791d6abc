import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

/** Android has one dialog for a date and another for a time. */
function AndroidDialogs({ mode, value, onChange, onClose }) {
  function finish(_event, picked) {
    onChange(picked);
    onClose();
  }
  const askForTime = (_event, day) =>
    DateTimePickerAndroid.open({
      mode: "time",
      value: day,
      is24Hour: true,
      onValueChange: finish,
      onDismiss: onClose,
    });

  const askForDate = useEffectEvent(() => {
    const onValueChange = mode === "datetime" ? askForTime : finish;
    DateTimePickerAndroid.open({ mode: "date", value, onValueChange, onDismiss: onClose });
  });
  useEffect(() => askForDate(), []);
  return null;
}

function IosWheels({ mode, value, onChange }) {
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      display="spinner"
      themeVariant="light"
      onValueChange={(_event, picked) => onChange(picked)}
    />
  );
}

/** `mode` is "date" or "datetime", and `value` a Date. It is mounted for as long as it is open. */
export default Platform.select({ android: AndroidDialogs, ios: IosWheels });
