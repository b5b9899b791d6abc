import { readNumber } from "@handrail/core/numbers.js";
import { isBlank } from "@handrail/core/text.js";
import { useState } from "react";
import Button from "../ui/Button.js";
import TextField from "./TextField.js";

/** The iPhone's number pad has no minus key, so the field has its own. */
export default function NumberField({ value, onChange, error, ...props }) {
  const [checkedValue, setCheckedValue] = useState(value);
  // A number that is still being typed, such as "-", is not called wrong.
  const problem = value === checkedValue && !isBlank(value) ? readNumber(value).problem : null;
  const flipSign = () => onChange(value.startsWith("-") ? value.slice(1) : `-${value}`);

  return (
    <TextField
      inputMode="decimal"
      value={value}
      onChange={onChange}
      onBlur={() => setCheckedValue(value)}
      error={problem ?? error}
      after={
        <Button
          kind="plain"
          label="+ / −"
          aria-label="Switch between plus and minus"
          onPress={flipSign}
        />
      }
      {...props}
    />
  );
}
