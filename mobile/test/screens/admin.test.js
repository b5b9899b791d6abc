import { screen } from "@testing-library/react-native";
import { newEmail, ok, pulled } from "../../../server/test/support/people.js";
import { openApp, workplace } from "./support/app.js";
import {
  answerAlert,
  choose,
  goBack,
  gone,
  openFromMore,
  see,
  signInByCode,
  startForm,
  tap,
  type,
} from "./support/user.js";

async function addQuestion(text) {
  await tap("Add a question");
  await type("Question", text);
  await tap("Save question");
}

test("a new admin goes from an empty server to a signed-off form, using only the app", async () => {
  const workerEmail = newEmail();
  const adminPhone = await openApp();
  await signInByCode(newEmail());
  await type("Your name", "Ada Okafor");
  await tap("Continue");
  await type("Organisation name", "Brook Mills");
  await type("First site", "The Mill");
  await tap("Create organisation");

  await openFromMore("Templates");
  await tap("New template");
  await type("Name", "Loom check");
  await addQuestion("Is the shuttle guard down?");
  await tap("Publish");
  await see("Loom check");
  await goBack();
  await tap("Users and sites");
  await tap("Invite someone");
  await type("E-mail address", workerEmail);
  await tap("Send invitation");
  await see("Invited");

  await openApp();
  await signInByCode(workerEmail);
  await type("Your name", "Wanda Reyes");
  await tap("Continue");
  await tap("Join Brook Mills");
  await startForm("Loom check");
  await tap("Yes");
  await tap("Submit");
  await see("Submitted");

  await adminPhone.launch();
  await tap("Sign-off queue");
  await tap("Loom check");
  await tap("Sign off");
  expect(await see("Signed off")).toBeVisible();
});

describe("the template builder", () => {
  async function editingYardCheck() {
    const { admin, template } = await workplace();
    const phone = await openApp(admin);
    await openFromMore("Templates");
    await tap("Yard check");
    await see("3 questions");
    async function publish() {
      await tap("Publish");
      await see("Version 2");
      return ok(admin.get(`/templates/${template.id}`));
    }
    return { phone, publish };
  }

  test("publishes reordered questions as version 2", async () => {
    const { publish } = await editingYardCheck();
    await tap("Move question 3 up");
    expect((await publish()).questions.map((question) => question.weight)).toEqual([5, 10, 5]);
  });

  test("removes a question after a confirmation", async () => {
    const { phone, publish } = await editingYardCheck();
    await tap("Remove question 1");
    await answerAlert(phone, "Remove");
    expect((await publish()).questions.map((question) => question.weight)).toEqual([5, 10]);
  });

  test("turns a question into a critical choice, passing over blank lines", async () => {
    const { publish } = await editingYardCheck();
    await tap("Edit question 1");
    await choose("Type", "Choice");
    await type("Options", "Clear\n\n Blocked \n");
    await choose("Failing answer", "Blocked");
    await choose("Weight", "Critical");
    await tap("Save question");
    expect((await publish()).questions[0]).toMatchObject({
      options: ["Clear", "Blocked"],
      failAnswer: "Blocked",
      weight: 10,
    });
  });

  test("keeps unsaved work through a failed request", async () => {
    const { phone, publish } = await editingYardCheck();
    await addQuestion("Is the gate shut?");
    phone.goOffline();
    await tap("Publish");
    await see(/cannot be reached/);
    phone.goOnline();
    expect((await publish()).questions[3].text).toBe("Is the gate shut?");
  });

  test("keeps unsaved work through an accidental Back", async () => {
    const { phone } = await editingYardCheck();
    await addQuestion("Is the gate shut?");
    await goBack();
    await answerAlert(phone, "Cancel");
    expect(screen.getByText("Is the gate shut?")).toBeVisible();
  });

  test("refuses a template without questions, and says why", async () => {
    await openApp((await workplace()).admin);
    await openFromMore("Templates");
    await tap("New template");
    await type("Name", "Empty");
    await tap("Publish");
    expect(await see("Add at least one question.")).toBeVisible();
  });
});

test("an admin retires a template", async () => {
  const phone = await openApp((await workplace()).admin);
  await openFromMore("Templates");
  await tap("Retire Yard check");
  await answerAlert(phone, "Retire");
  expect(await see("Retired")).toBeVisible();
});

describe("users and sites", () => {
  async function managing() {
    const place = await workplace();
    await ok(place.admin.post("/invitations", { email: "guest@example.test", role: "worker" }));
    const phone = await openApp(place.admin);
    await openFromMore("Users and sites");
    return { ...place, phone };
  }

  test("an admin deactivates a user", async () => {
    await managing();
    await tap("Wanda Reyes");
    await tap("Active");
    await tap("Save");
    expect(await see("Deactivated")).toBeVisible();
  });

  test("the last admin is told why they cannot step down", async () => {
    await managing();
    await tap("Ada Okafor");
    await tap("Manager");
    await tap("Save");
    expect(await see(/This is the last admin/)).toBeVisible();
  });

  test("an admin withdraws an invitation", async () => {
    const { admin, phone } = await managing();
    await tap("Withdraw the invitation to guest@example.test");
    await answerAlert(phone, "Withdraw");
    await gone("Invited");
    expect((await ok(admin.get("/invitations"))).items).toEqual([]);
  });

  test("an admin adds a site with its emergency number and regulator", async () => {
    const { worker } = await managing();
    await tap("Sites");
    await tap("Add a site");
    await type("Name", "South Dock");
    await type("Their phone number", "(312) 555-0142");
    await choose("Regulator", "US federal OSHA");
    await tap("Save site");
    await gone("New site");
    expect((await pulled(worker, "site"))[1]).toMatchObject({
      emergencyPhone: "(312) 555-0142",
      regulator: "us_osha",
    });
  });
});
