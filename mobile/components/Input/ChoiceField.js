import Stack from "../ui/Stack.js";
import Choice from "./Choice.js";
import Field from "./Field.js";
import Problem from "./Problem.js";

/** The error is above the options, where it is in view however many there are. */
export default function ChoiceField({ label, hint, required, error, options, value, onChange }) {
  return (
    <Field label={label} hint={hint} required={required}>
      <Problem message={error} />
      <Stack gap="sm" role="radiogroup" aria-label={label}>
        {options.map(({ value: optionValue, ...option }) => (
          <Choice
            key={optionValue}
            {...option}
            isChosen={optionValue === value}
            isWrong={Boolean(error)}
            onPress={() => onChange(optionValue)}
          />
        ))}
      </Stack>
    </Field>
  );
}
