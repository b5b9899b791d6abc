import { screen } from "@testing-library/react-native";
import { ok } from "../../../server/test/support/people.js";
import { decide } from "../../../server/test/support/records.js";
import { to } from "../support/link.js";
import { openApp, workplace } from "./support/app.js";
import { answer, answerAlert, goBack, openFromMore, see, startForm, tap } from "./support/user.js";

async function inOutboxAfter(status) {
  const { worker, template } = await workplace();
  const phone = await openApp(worker);
  phone.link.when(to("/sync"), () => ({
    status,
    data: { code: "any", message: "Not this time." },
  }));
  await startForm();
  await answer(template, "Yes", "Yes", "Yes");
  await tap("Submit");
  await see("Queued");
  await goBack();
  await openFromMore("Outbox");
  await see(/^Not this time/);
  return phone;
}

test.each([
  [500, "Send now"],
  [403, "Retry"],
])("an item that got a %i goes with %s", async (status, button) => {
  const phone = await inOutboxAfter(status);
  phone.link.heal();
  const before = phone.link.requests.filter(to("/sync")).length;
  await tap(button);
  expect(phone.link.requests.filter(to("/sync"))).toHaveLength(before + 1);
});

test("an unsent form is deleted after a confirmation", async () => {
  const phone = await inOutboxAfter(500);
  await tap("Delete");
  await answerAlert(phone, "Delete");
  expect(await see("Nothing is waiting")).toBeVisible();
});

test("an edit to a form that was signed off meanwhile can be kept as a new draft", async () => {
  const { worker, supervisor, inspect } = await workplace();
  const { id } = await inspect({ status: "draft" });
  const phone = await openApp(worker);
  phone.goOffline();
  await tap("Yard check");
  await tap("No");
  await goBack();
  await ok(decide(supervisor, await inspect({ id }), "signed_off"));

  phone.goOnline();
  await tap("1 item needs your attention");
  await tap("Keep mine as a new draft");
  await goBack();

  await see("Signed off");
  expect(screen.getByText("Draft")).toBeVisible();
});
