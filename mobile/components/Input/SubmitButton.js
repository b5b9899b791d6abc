import Button from "../ui/Button.js";
import Problem from "./Problem.js";

/** Submits a form from useInputForm, and shows above itself why that did not work. */
export default function SubmitButton({ form, ...props }) {
  return (
    <>
      <Problem message={form.problem} />
      <Button isBusy={form.isSubmitting} onPress={form.submit} {...props} />
    </>
  );
}
