import {
  CODE_DIGITS,
  codeRequestSchema,
  passwordSignInSchema,
  signInSchema,
} from "@handrail/core/accounts.js";
import { toast } from "sonner-native";
import { useSignIn } from "../../hooks/useAccount.js";
import { useBackButton } from "../../hooks/useBackButton.js";
import { useInputForm } from "../../hooks/useInputForm.js";
import { useTask } from "../../hooks/useTask.js";
import Bound from "../Input/Bound.js";
import CodeField from "../Input/CodeField.js";
import EmailField from "../Input/EmailField.js";
import PasswordField from "../Input/PasswordField.js";
import SubmitButton from "../Input/SubmitButton.js";
import Button from "../ui/Button.js";
import WelcomePage from "./WelcomePage.js";

const GREETING = {
  title: "Handrail",
  text: "Inspections and incident reports, with or without signal.",
};

export function AddressStep({ email, goTo }) {
  const { requestCode } = useSignIn();
  const form = useInputForm({
    schema: codeRequestSchema,
    defaultValues: { email },
    async onSubmit(values) {
      await requestCode(values.email);
      goTo("code", values.email);
    },
  });

  return (
    <WelcomePage {...GREETING}>
      <Bound
        form={form}
        name="email"
        as={EmailField}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Send me a code" />
      <Button
        label="Use a password instead"
        kind="plain"
        onPress={() => goTo("password", form.getValues("email"))}
      />
    </WelcomePage>
  );
}

export function CodeStep({ email, goTo }) {
  const { requestCode, signIn } = useSignIn();
  const form = useInputForm({
    schema: signInSchema,
    defaultValues: { email, code: "" },
    onSubmit: signIn,
  });
  const resend = useTask("The code was not sent", async () => {
    await requestCode(email);
    toast.success("A new code is on its way.");
  });
  const goBack = () => goTo("address", email);
  useBackButton(goBack);

  return (
    <WelcomePage
      title="Check your e-mail"
      text={`We sent a ${CODE_DIGITS}-digit code to ${email}.`}
    >
      <Bound form={form} name="code" as={CodeField} />
      <SubmitButton form={form} label="Sign in" />
      <Button label="Send a new code" kind="plain" isBusy={resend.isRunning} onPress={resend.run} />
      <Button label="Use another address" kind="plain" onPress={goBack} />
    </WelcomePage>
  );
}

export function PasswordStep({ email, goTo }) {
  const { signIn } = useSignIn();
  const form = useInputForm({
    schema: passwordSignInSchema,
    defaultValues: { email, password: "" },
    onSubmit: signIn,
  });
  const goBack = () => goTo("address", form.getValues("email"));
  useBackButton(goBack);

  return (
    <WelcomePage {...GREETING}>
      <Bound form={form} name="email" as={EmailField} autoComplete="username" />
      <Bound
        form={form}
        name="password"
        as={PasswordField}
        label="Password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Sign in" />
      <Button label="Use a code instead" kind="plain" onPress={goBack} />
    </WelcomePage>
  );
}
