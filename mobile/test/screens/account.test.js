import { screen } from "@testing-library/react-native";
import { newEmail, ok } from "../../../server/test/support/people.js";
import { openApp, server, workplace } from "./support/app.js";
import {
  answer,
  answerAlert,
  goBack,
  openFromMore,
  openTab,
  see,
  signInByCode,
  startForm,
  tap,
  type,
} from "./support/user.js";

async function queueForm(template) {
  await startForm();
  await answer(template, "Yes", "Yes", "Yes");
  await tap("Submit");
  await see("Queued");
}

test("a password that is set under More signs its owner in on another phone", async () => {
  const { worker } = await workplace();
  await openApp(worker);
  await openFromMore("Set a password");
  await type("New password", "correct horse");
  await tap("Save");
  await see("Your password is set.");

  await openApp();
  await tap("Use a password instead");
  await type("E-mail address", ` ${worker.email.toUpperCase()}`);
  await type("Password", "correct horse");
  await tap("Sign in");

  expect(await see("No forms yet – start an inspection")).toBeVisible();
});

test("signing in without a connection says to try again", async () => {
  const phone = await openApp();
  phone.link.isOffline = true;
  await type("E-mail address", newEmail());
  await tap("Send me a code");
  expect(await see(/cannot be reached. Check your signal and try again/)).toBeVisible();
});

test("a code that is too short is pointed out", async () => {
  await openApp();
  await type("E-mail address", newEmail());
  await tap("Send me a code");
  await type("Digit of the code", "4");
  await tap("Sign in");
  expect(await see("Enter the 6 digits from the e-mail.")).toBeVisible();
});

test("a token store that throws once at launch does not show the sign-in screen", async () => {
  const phone = await openApp((await workplace()).worker);
  jest.spyOn(phone.secrets, "get").mockRejectedValueOnce(new Error("The keychain is locked."));
  await phone.launch();
  expect(await see("Everything is sent")).toBeVisible();
});

test("signing out warns of unsent work", async () => {
  const { worker, template } = await workplace();
  const phone = await openApp(worker);
  phone.goOffline();
  await queueForm(template);
  await goBack();
  await openFromMore("Sign out");
  expect(phone.alerts).toMatchObject([
    { message: expect.stringContaining("1 item has not been sent") },
  ]);
});

test("the next person on a phone does not see the last one's cached dashboard", async () => {
  const { manager, supervisor, report } = await workplace();
  await report({ confidential: true });
  const phone = await openApp(manager);
  await openTab("Dashboard");
  await screen.findByLabelText(/^Incidents: 1/);
  await openFromMore("Sign out");
  await answerAlert(phone, "Sign out");
  await signInByCode(supervisor.email);
  await see("Everything is sent");

  phone.goOffline();
  await openTab("Dashboard");

  expect(await see("This needs a connection")).toBeVisible();
});

test("with an expired sign-in, a form can still be filled in, and goes after signing in again", async () => {
  const { worker, template } = await workplace();
  await openApp(worker);
  await server.pool.query("DELETE FROM sessions WHERE user_id = $1", [worker.id]);
  await queueForm(template);

  await tap("Sign in to sync");
  await signInByCode(worker.email);

  expect(await see("Submitted")).toBeVisible();
});

test("a deactivated user can share their unsent report as a PDF", async () => {
  const { admin, worker, template } = await workplace();
  const phone = await openApp(worker);
  await ok(admin.patch(`/users/${worker.id}`, { active: false }));
  await queueForm(template);
  await see(/^Tell your supervisor/);
  await tap("Share as PDF");
  expect(phone.shared).toMatchObject([{ html: expect.stringContaining("Are walkways clear?") }]);
});

test("a worker who is made a supervisor gains the Dashboard tab without signing in again", async () => {
  const { admin, worker } = await workplace();
  await openApp(worker);
  expect(screen.queryByText("Dashboard")).toBeNull();
  await ok(admin.patch(`/users/${worker.id}`, { role: "supervisor" }));
  expect(await see("Dashboard")).toBeVisible();
});
