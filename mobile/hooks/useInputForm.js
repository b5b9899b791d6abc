import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import { useForm } from "react-hook-form";

/**
 * Typed input, checked by one of core's schemas. A refusal from the server shows beside the field
 * that it names, and what was typed stays.
 */
export function useInputForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { errors, isDirty, isSubmitting } = form.formState;
  const isBusy = useRef(false);

  function showRefusal({ fields = {}, message }) {
    const typedIn = Object.keys(fields).filter((name) => typeof form.getValues(name) === "string");
    for (const name of typedIn) form.setError(name, { message: fields[name] });
    if (typedIn.length === 0) form.setError("root", { message });
  }

  /** `choice` is passed on to onSubmit, for a form with more than one button. */
  async function submit(choice) {
    // A second tap can land before the button has been drawn as busy.
    if (isBusy.current) return;
    isBusy.current = true;
    await form
      .handleSubmit((values) => onSubmit(values, choice))()
      .catch(showRefusal);
    isBusy.current = false;
  }

  return {
    control: form.control,
    setValue: form.setValue,
    getValues: form.getValues,
    submit,
    isDirty,
    isSubmitting,
    refusal: errors.root?.message,
    hasErrors: Object.keys(errors).length > 0,
  };
}
