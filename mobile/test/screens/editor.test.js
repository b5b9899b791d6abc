import { fireEvent, screen } from "@testing-library/react-native";
import { publishTemplate } from "../../../server/test/support/records.js";
import { openApp, workplace } from "./support/app.js";
import {
  answer,
  answerAlert,
  goBack,
  gone,
  pickDate,
  see,
  startForm,
  tap,
  type,
} from "./support/user.js";

async function inEditor() {
  const { worker, template } = await workplace();
  const phone = await openApp(worker);
  await startForm();
  return { phone, template };
}

async function onQuestionOfType(questionType) {
  const { organisation, worker } = await workplace();
  const questions = [{ text: "Freezer reading", type: questionType, required: true }];
  await publishTemplate(organisation, { name: "Cold store", scored: false, questions });
  await openApp(worker);
  await startForm("Cold store");
}

describe("answering", () => {
  test("no answer is preselected", async () => {
    await inEditor();
    await see(/Are walkways clear/);
    expect(screen.queryByRole("radio", { checked: true })).toBeNull();
  });

  test("a double tap on a passing answer answers one question, not two", async () => {
    await inEditor();
    const yes = await screen.findByRole("radio", { name: "Yes" });
    fireEvent.press(yes);
    fireEvent.press(yes);
    await see(/Is the lighting good/);
    expect(screen.getByText("1 of 3")).toBeVisible();
  });

  test("a failing answer invites a note", async () => {
    await inEditor();
    await tap("No");
    expect(await screen.findByLabelText("What is wrong?")).toBeVisible();
  });

  test("an answer does not draw the rest of the screen again", async () => {
    await inEditor();
    const drawnBefore = (await screen.findByLabelText("Next")).props;
    await tap("No");
    await see("0.0% so far");
    expect(screen.getByLabelText("Next").props === drawnBefore).toBe(true);
  });

  test("the jump list's Failed filter leads back to the failed question", async () => {
    const { template } = await inEditor();
    await answer(template, "Yes", "No");
    await tap(/Show all questions/);
    await tap("Failed (1)");
    await tap("2. Is the lighting good?");
    expect(screen.getByRole("radio", { name: "No" })).toBeChecked();
  });

  test("Submit goes to the first gap", async () => {
    const { template } = await inEditor();
    await answer(template, "Yes");
    await see(/Is the lighting good/);
    await tap("Next");
    await tap("Submit");
    await see("Answer this question.");
    expect(screen.getByText(/Is the lighting good/)).toBeVisible();
  });
});

describe("the live score", () => {
  test('reads "so far", with no Pass badge, while questions are open', async () => {
    const { template } = await inEditor();
    await answer(template, "Yes");
    await see("100.0% so far");
    expect(screen.queryByText("Pass")).toBeNull();
  });

  test("shows a critical fail at once", async () => {
    await inEditor();
    await tap("Next");
    await tap("Next");
    await tap("No");
    expect(await see("Critical fail")).toBeVisible();
  });
});

describe("typed answers", () => {
  test("18,5 with the minus button is submitted as -18.5", async () => {
    await onQuestionOfType("number");
    await type("Your answer", "18,5");
    await tap("Switch between plus and minus");
    await tap("Submit");
    expect(await see("-18.5")).toBeVisible();
  });

  test("1,500 gets a message and stays as it was typed", async () => {
    await onQuestionOfType("number");
    await type("Your answer", "1,500");
    await tap("Submit");
    await see(/can be read two ways/);
    expect(screen.getByLabelText("Your answer")).toHaveDisplayValue("1,500");
  });

  test("a date that is picked late in the evening stays on its day", async () => {
    await onQuestionOfType("date");
    await pickDate("Date", "2026-03-31T23:30");
    await tap("Submit");
    await see("Submitted");
    expect(screen.getByText("31 Mar 2026")).toBeVisible();
  });
});

describe("a draft", () => {
  test("reopens at its question, with its note, after the app is killed", async () => {
    const { phone } = await inEditor();
    await tap("Next");
    await tap("Note");
    await type("Your note", "Two lamps are ou");
    await phone.launch();
    expect(await screen.findByLabelText("Your note")).toHaveDisplayValue("Two lamps are ou");
  });

  test('says "Not saved" for as long as the disk is full', async () => {
    const { phone } = await inEditor();
    await tap("Note");
    await phone.fillDisk();
    await type("Your note", "🙂".repeat(2000));
    await tap("Next");
    expect(await see("Not saved")).toBeVisible();
  });

  test("is deleted from Home after a confirmation", async () => {
    const { phone } = await inEditor();
    await see(/Are walkways clear/);
    await goBack();
    await tap("Delete the draft of Yard check");
    await answerAlert(phone, "Delete");
    expect(await see("No forms yet – start an inspection")).toBeVisible();
  });
});

describe("location", () => {
  test("a second capture that fails keeps the first", async () => {
    const { phone, template } = await inEditor();
    await answer(template, "Yes", "Yes", "Yes");
    await tap("Capture location");
    await see("Location captured");
    phone.readLocation = () => Promise.reject(new Error("Location services are off."));
    await tap("Capture location again");
    await see("Location not captured");
    expect(screen.getByText("53.80000, -1.55000 (within 6 m)")).toBeVisible();
  });

  test("a search for a fix gives up after 15 seconds", async () => {
    const { phone, template } = await inEditor();
    phone.readLocation = () => new Promise(() => {});
    await answer(template, "Yes", "Yes", "Yes");
    const timers = jest.spyOn(phone.clock, "after");
    await tap("Capture location");

    const [, fifteenSecondsPass] = timers.mock.calls.find(
      ([milliseconds]) => milliseconds === 15_000,
    );
    fifteenSecondsPass();

    expect(await see("Location not captured")).toBeVisible();
  });

  test("a search for a fix does not block Submit", async () => {
    const { phone, template } = await inEditor();
    phone.readLocation = () => new Promise(() => {});
    await answer(template, "Yes", "Yes", "Yes");
    await tap("Capture location");
    await tap("Submit");
    await gone("Location and notes");
    expect(await see("Submitted")).toBeVisible();
  });
});
