import { nameSchema } from "@handrail/core/accounts.js";
import { useInputForm } from "../../hooks/useInputForm.js";
import Bound from "../Input/Bound.js";
import SubmitButton from "../Input/SubmitButton.js";
import WelcomePage from "./WelcomePage.js";

export default function NameStep({ suggestion = "", onSubmit }) {
  const form = useInputForm({ schema: nameSchema, defaultValues: { name: suggestion }, onSubmit });
  return (
    <WelcomePage title="Welcome" text="Your name goes on the forms that you send.">
      <Bound
        form={form}
        name="name"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Continue" />
    </WelcomePage>
  );
}
