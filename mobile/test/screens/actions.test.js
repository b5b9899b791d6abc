import { screen, waitFor } from "@testing-library/react-native";
import { ok } from "../../../server/test/support/people.js";
import { FAILING, moveAction, raiseAction } from "../../../server/test/support/records.js";
import { openApp, workplace } from "./support/app.js";
import {
  answerAlert,
  choose,
  goBack,
  openTab,
  pickDate,
  see,
  startForm,
  tap,
  type,
} from "./support/user.js";

async function fillInAction() {
  await type("What needs doing?", "Move the pallets");
  await choose("Assignee", "Sunil Rao");
  await pickDate("Due date", "2099-05-01T12:00");
  await tap("Save action");
}

async function assigned() {
  const place = await workplace();
  return {
    ...place,
    action: await raiseAction(place.supervisor, { assignee: place.worker, site: place.site }),
  };
}

describe("raising an action", () => {
  test("from an answer links it to the question, and starts from the note", async () => {
    const { worker, supervisor, template } = await workplace();
    await openApp(worker);
    await startForm();
    await tap("No");
    await type("What is wrong?", "Pallets by door 3");
    await tap("Raise action");
    await fillInAction();

    await waitFor(async () =>
      expect((await ok(supervisor.get("/actions"))).items).toMatchObject([
        {
          questionId: template.questions[0].id,
          dueDate: "2099-05-01",
          description: "Are walkways clear?\nPallets by door 3",
        },
      ]),
    );
  });

  test("from an incident copies nothing that was written about it", async () => {
    await openApp((await workplace()).worker);
    await tap("Report: Incident");
    await tap("Next");
    await tap("Note");
    await type("Your note", "Tomas broke his leg");
    await tap("Raise action");
    expect(await screen.findByLabelText("Description")).toHaveDisplayValue("");
  });

  test("is offered by a failed inspection, which then lists it, also offline", async () => {
    const { worker, inspect } = await workplace();
    await inspect({ values: FAILING });
    const phone = await openApp(worker);
    phone.goOffline();
    await tap("Yard check");
    await see("This inspection failed");
    await tap("Raise action");
    await fillInAction();
    expect(await screen.findByRole("button", { name: "Move the pallets" })).toHaveTextContent(
      /Not sent yet/,
    );
  });

  test("keeps what was typed after an accidental Back", async () => {
    const phone = await openApp((await workplace()).worker);
    await openTab("Actions");
    await tap("New action");
    await type("What needs doing?", "Move the pallets");
    await goBack();
    await answerAlert(phone, "Cancel");
    expect(screen.getByLabelText("What needs doing?")).toHaveDisplayValue("Move the pallets");
  });
});

describe("an assignee", () => {
  test("sees their count on the app icon", async () => {
    const phone = await openApp((await assigned()).worker);
    await waitFor(() => expect(phone.push.badge).toBe(1));
  });

  test("sees their count on the tab when notifications are denied", async () => {
    await openApp((await assigned()).worker, { denied: ["notifications"] });
    expect(await screen.findByLabelText("Actions, 1 to do")).toHaveTextContent(/1/);
  });

  test("finishes an action offline, with a comment and a photo", async () => {
    const { worker, supervisor, action } = await assigned();
    const phone = await openApp(worker);
    phone.goOffline();
    await tap("Fix the gate");
    await tap("Mark done");
    await type("Comment", "Welded it");
    await tap("Add a photo");
    await tap("Take a photo");
    await tap("Save photo");
    await tap("Mark as done");
    await see("Marked done");

    phone.goOnline();

    await waitFor(async () =>
      expect((await ok(supervisor.get(`/actions/${action.id}`))).history[1]).toMatchObject({
        toStatus: "done",
        comment: "Welded it",
        photos: [{ uploadState: "uploaded" }],
      }),
    );
  });
});

describe("an assigner", () => {
  async function onFinishedAction() {
    const { worker, supervisor, action } = await assigned();
    await ok(moveAction(worker, action, "done"));
    await openApp(supervisor);
    await openTab("Actions");
    await choose("Status", "Done");
    await tap("Fix the gate");
  }

  test("verifies a finished action", async () => {
    await onFinishedAction();
    await tap("Verify");
    await tap("Verify and close");
    expect(await see("Verified and closed")).toBeVisible();
  });

  test("cannot reopen without a comment", async () => {
    await onFinishedAction();
    await tap("Reopen");
    await tap("Reopen the action");
    expect(await see("Say why it is being reopened.")).toBeVisible();
  });

  test("reassigns an action whose assignee is inactive", async () => {
    const { admin, worker, supervisor } = await assigned();
    await ok(admin.patch(`/users/${worker.id}`, { active: false }));
    await openApp(supervisor);
    await openTab("Actions");
    await tap("Assignee inactive");
    await tap("Change assignee or date");
    await choose("Assignee", "Marta Klein");
    await tap("Save");
    expect(await see("Now with Marta Klein, due 1 Jan 2099")).toBeVisible();
  });
});
