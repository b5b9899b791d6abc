import { useState } from "react";
import OptionSheet from "../Modal/OptionSheet.js";
import Field from "./Field.js";
import PickerBox from "./PickerBox.js";

export default function SelectField({ label, hint, required, error, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  return (
    <Field label={label} hint={hint} required={required} error={error}>
      <PickerBox
        label={label}
        text={chosen?.label}
        placeholder="Choose"
        icon="chevron-down"
        isWrong={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChoose={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
