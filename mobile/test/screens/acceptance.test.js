import { addDays, addTime, dateIn, DAY } from "@handrail/core/dates.js";
import { screen } from "@testing-library/react-native";
import {
  check,
  FAILING,
  publishTemplate,
  raiseAction,
} from "../../../server/test/support/records.js";
import { tones } from "../../styles/theme.js";
import { openApp, workplace } from "./support/app.js";
import {
  answer,
  draw,
  goBack,
  gone,
  openFromMore,
  openTab,
  pickDate,
  see,
  startForm,
  tap,
  type,
} from "./support/user.js";

describe("offline submit", () => {
  async function submittedOffline() {
    const { worker, template } = await workplace();
    const phone = await openApp(worker);
    phone.goOffline();
    await startForm();
    await answer(template, "Yes", "Yes", "Yes");
    await tap("Submit");
    await see("Queued");
    return phone;
  }

  test("acceptance 1: a form submitted in airplane mode is queued, with 1 waiting on Home", async () => {
    await submittedOffline();
    await goBack();
    expect(await see("Waiting to send")).toBeVisible();
    expect(await see("Offline – 1 item waiting")).toBeVisible();
  });

  test("acceptance 1: the queued form becomes submitted after reconnecting", async () => {
    const phone = await submittedOffline();
    phone.goOnline();
    expect(await see("Submitted")).toBeVisible();
  });
});

describe("scoring", () => {
  async function submitAnswers(labels, changes) {
    const { organisation, worker } = await workplace();
    const template = await publishTemplate(organisation, { name: "Scored check", ...changes });
    await openApp(worker);
    await startForm("Scored check");
    await answer(template, ...labels);
    await tap("Submit");
    await see("Submitted");
  }

  test("acceptance 2: failing a weight-5 question scores 75.0, which is a Fail", async () => {
    await submitAnswers(["No", "Yes", "Yes"]);
    expect(screen.getByText("75.0%")).toBeVisible();
    expect(screen.getByText("Fail")).toBeVisible();
  });

  test("acceptance 3: marking a weight-5 question N/A scores 100.0, which is a Pass", async () => {
    await submitAnswers(["N/A", "Yes", "Yes"]);
    expect(screen.getByText("100.0%")).toBeVisible();
    expect(screen.getByText("Pass")).toBeVisible();
  });

  test("acceptance 4: failing the weight-10 question is a Fail", async () => {
    await submitAnswers(["Yes", "Yes", "No"]);
    expect(screen.getByText("Submitted: Fail, 50.0%")).toBeVisible();
  });

  test("acceptance 4: failing the weight-10 question is a Fail even above the pass mark", async () => {
    const questions = [check("Tidy?", 9), check("Lit?", 9), check("Guarded?", 10)];
    await submitAnswers(["Yes", "Yes", "No"], { questions, passMark: 60 });
    expect(screen.getByText("Submitted: Fail, 64.3%")).toBeVisible();
  });
});

test("acceptance 5: an incident without a severity is blocked at the highlighted field", async () => {
  await openApp((await workplace()).worker);
  await tap("Report: Incident");
  await tap("Submit");
  expect(await see("Choose a severity.")).toBeVisible();
  expect(screen.getByRole("radio", { name: "High" })).toHaveStyle({
    borderColor: tones.fail.color,
  });
});

test("acceptance 6: an incident dated tomorrow is blocked with an error", async () => {
  await openApp((await workplace()).worker);
  await tap("Report: Incident");
  await tap("Low");
  await pickDate("When it happened", addTime(new Date().toISOString(), DAY));
  await tap("Submit");
  expect(await see("This cannot be in the future.")).toBeVisible();
});

test("acceptance 7: a photo's circle and label show on another device", async () => {
  const { worker, supervisor, template } = await workplace();
  await openApp(worker);
  await startForm();
  await tap("Photo");
  await tap("Take a photo");
  await tap("Circle");
  await draw({ x: 200, y: 150 }, { x: 240, y: 150 });
  await tap("Label");
  await type("Type a label, then tap where it goes", "Oil");
  await draw({ x: 100, y: 60 });
  await tap("Save photo");
  await answer(template, "Yes", "Yes", "Yes");
  await tap("Submit");
  await see("Submitted");
  await gone("1 photo still to come");

  await openApp(supervisor);
  await openFromMore("Sign-off queue");
  await tap("Yard check");

  const photo = await screen.findByLabelText('Photo marked with: circle, label "Oil"');
  const circleInTheMiddle =
    "M400.0 375.0 A100.0 100.0 0 1 0 600.0 375.0 A100.0 100.0 0 1 0 400.0 375.0";
  expect(photo.findAllByProps({ d: circleInTheMiddle })).not.toEqual([]);
});

test("acceptance 8: a supervisor's own submitted form has no Sign off button", async () => {
  const { supervisor, inspect } = await workplace();
  await inspect({ by: supervisor });
  await openApp(supervisor);
  await openFromMore("Sign-off queue");
  await tap("Yard check");
  await see("History");
  expect(screen.queryByText("Sign off")).toBeNull();
});

describe("return flow", () => {
  async function returning() {
    const place = await workplace();
    await place.inspect();
    await openApp(place.supervisor);
    await openFromMore("Sign-off queue");
    await tap("Yard check");
    await tap("Return");
    return place;
  }

  test("acceptance 9: a return with an empty comment is blocked", async () => {
    await returning();
    await tap("Return the form");
    expect(await see("Say what needs to change.")).toBeVisible();
  });

  test("acceptance 9: a returned form is its author's draft, carrying the comment", async () => {
    const { worker } = await returning();
    await type("What needs to change?", "Check bay 2 again.");
    await tap("Return the form");
    await see("Returned by Sunil Rao");

    await openApp(worker);

    expect(await see("My drafts")).toBeVisible();
    expect(screen.getByText("Sunil Rao: Check bay 2 again.")).toBeVisible();
  });
});

describe("overdue action", () => {
  async function oneDueYesterday() {
    const { manager, site, organisation } = await workplace();
    const today = dateIn(new Date().toISOString(), organisation.timeZone);
    await raiseAction(manager, {
      assignee: manager,
      site,
      title: "Late job",
      dueDate: addDays(today, -1),
    });
    await raiseAction(manager, {
      assignee: manager,
      site,
      title: "Job in hand",
      dueDate: addDays(today, 1),
    });
    await openApp(manager);
  }

  test("acceptance 10: an open action due yesterday is all that the overdue filter shows", async () => {
    await oneDueYesterday();
    await openTab("Actions");
    await tap("Overdue only");
    await gone("Job in hand");
    expect(screen.getByText("Late job")).toBeVisible();
  });

  test("acceptance 10: an open action due yesterday is in the dashboard's overdue count", async () => {
    await oneDueYesterday();
    await openTab("Dashboard");
    expect(await screen.findByLabelText("Overdue actions: 1")).toBeVisible();
  });
});

test("acceptance 11: a worker's failed inspection goes to the top of the manager's dashboard", async () => {
  const { manager, supervisor, inspect } = await workplace();
  await inspect({ by: supervisor, values: FAILING });
  await openApp(manager);
  await openTab("Dashboard");
  await see("See all 1");

  await inspect({ values: FAILING });

  await see("See all 2");
  expect(screen.getAllByRole("button", { name: "Yard check" })[0]).toHaveTextContent(
    /Wanda Reyes.*Fail 75.0%/,
  );
});

describe("location denied", () => {
  async function denied() {
    const { worker, template } = await workplace();
    await openApp(worker, { denied: ["location"] });
    await startForm();
    await answer(template, "Yes", "Yes", "Yes");
    await tap("Capture location");
  }

  test('acceptance 12: capturing a location without permission says "Location not captured"', async () => {
    await denied();
    expect(await see("Location not captured")).toBeVisible();
  });

  test("acceptance 12: a typed location is accepted instead", async () => {
    await denied();
    await type("Location", "Loading bay 2");
    await tap("Submit");
    await see("Submitted");
    expect(screen.getByText("Loading bay 2")).toBeVisible();
  });
});
