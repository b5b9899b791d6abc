import { useState } from "react";
import { AddressStep, CodeStep, PasswordStep } from "../../components/Account/SignInSteps.js";
import { useSession } from "../../context/SessionContext.js";

const STEPS = { address: AddressStep, code: CodeStep, password: PasswordStep };

export default function SignInScreen() {
  const { session } = useSession();
  const [place, setPlace] = useState({ step: "address", email: session?.user.email ?? "" });
  const Step = STEPS[place.step];
  return <Step email={place.email} goTo={(step, email) => setPlace({ step, email })} />;
}
