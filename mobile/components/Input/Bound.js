import { useController } from "react-hook-form";
import TextField from "./TextField.js";

/** Connects an input to one field of a form from useInputForm. */
export default function Bound({ form, name, as: Input = TextField, ...props }) {
  const {
    field: { value, onChange, ref },
    fieldState: { error },
  } = useController({ control: form.control, name });
  // A list's own error is under `root`, and its items' errors are in an array.
  const message = error?.message ?? error?.root?.message ?? error?.find?.(Boolean)?.message;
  return <Input value={value} onChange={onChange} inputRef={ref} error={message} {...props} />;
}
