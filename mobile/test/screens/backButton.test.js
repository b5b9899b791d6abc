import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { newEmail } from "../../../server/test/support/people.js";
import { openApp } from "./support/app.js";
import { see, tap, type } from "./support/user.js";

const pressBack = () => act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

test.each([
  ["code", "Send me a code"],
  ["password", "Use a password instead"],
])("Back from the %s step returns to the address that was typed", async (_step, button) => {
  const email = newEmail();
  await openApp();
  await type("E-mail address", email);
  await tap(button);
  await see("Sign in");

  await pressBack();

  await see("Send me a code");
  expect(screen.getByLabelText("E-mail address")).toHaveDisplayValue(email);
});
