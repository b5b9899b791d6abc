import { screen } from "@testing-library/react-native";
import { createOrganisation, ok } from "../../../server/test/support/people.js";
import { addFollowUp, personHurt } from "../../../server/test/support/records.js";
import { openApp, server, workplace } from "./support/app.js";
import { choose, goBack, gone, openFromMore, pickDate, see, tap, type } from "./support/user.js";

test("a near miss is reported offline in five taps with no typing, even with no last site", async () => {
  const organisation = await createOrganisation(server);
  await organisation.addSite("South Dock");
  const phone = await openApp(await organisation.add("worker"));
  phone.goOffline();

  for (const control of ["Report: Near miss", "South Dock", "Next", "Vehicle", "Submit"])
    await tap(control);

  expect(await see("Not sent yet. Nobody has been told")).toBeVisible();
});

describe("the reporter", () => {
  async function reportedOffline() {
    const place = await workplace({ emergencyName: "Dee", emergencyPhone: "07700 900123" });
    const phone = await openApp(place.worker);
    phone.goOffline();
    await tap("Report: Incident");
    await tap("High");
    await tap("Submit");
    await see("Not sent yet. Nobody has been told");
    return { ...place, phone };
  }

  test("can dial the site's emergency contact while the report is unsent", async () => {
    const { phone } = await reportedOffline();
    await tap("Call Dee");
    expect(phone.dialled).toEqual(["07700900123"]);
  });

  test("sees when it was received", async () => {
    const { phone } = await reportedOffline();
    phone.goOnline();
    expect(await see(/^Received \d\d:\d\d$/)).toBeVisible();
  });

  test("sees who has seen it", async () => {
    const { phone, manager } = await reportedOffline();
    phone.goOnline();
    await see(/^Received/);
    const { items } = await ok(manager.get("/forms/urgent"));
    await ok(manager.post(`/forms/${items[0].id}/acknowledge`));
    expect(await see(/^Seen by Marta Klein, \d\d:\d\d$/)).toBeVisible();
  });
});

test("a report marked for managers only arrives as confidential", async () => {
  const { worker, manager } = await workplace();
  await openApp(worker);
  await tap("Report: Incident");
  await tap("Low");
  await tap("For managers only");
  await tap("Submit");
  await see(/^Received/);
  expect((await ok(manager.get("/forms"))).items).toMatchObject([{ confidential: true }]);
});

test("an urgent report leaves the queue's banner once it is acknowledged", async () => {
  const { supervisor, report } = await workplace();
  await report({ severity: "high" });
  await openApp(supervisor);
  await openFromMore("Sign-off queue");
  await tap("Urgent: incident at North Yard");
  await tap("Acknowledge");
  await see("Acknowledged");
  await goBack();
  await gone("Urgent: incident at North Yard");
  expect(screen.getByText("Short report")).toBeVisible();
});

describe("an outcome that is added later", () => {
  async function addingOutcome() {
    const { worker, report } = await workplace({ regulator: "us_osha" });
    await report({ people: [personHurt()] });
    const phone = await openApp(worker);
    phone.goOffline();
    await tap("Short report");
    await tap("Add outcome");
    await choose("Outcome", "Admitted to hospital for treatment");
  }

  test("shows its reporting duty even while offline", async () => {
    await addingOutcome();
    await tap("Add to the report");
    await see("May be reportable");
    expect(screen.getByText(/^2[34] h \d+ min left$/)).toBeVisible();
  });

  test("cannot have been learnt of in the future", async () => {
    await addingOutcome();
    await pickDate("When the firm learnt of it", "2099-01-01T10:00");
    await tap("Add to the report");
    expect(await see("This cannot be in the future.")).toBeVisible();
  });
});

describe("a manager with a reportable incident", () => {
  async function onTheReport() {
    const { worker, manager, report } = await workplace({ regulator: "great_britain" });
    const form = await report({ people: [personHurt(["fracture"])] });
    await ok(addFollowUp(worker, form, { type: "note", text: "The X-ray is tomorrow." }));
    const phone = await openApp(manager);
    await openFromMore("Sign-off queue");
    await tap("Short report");
    await see("May be reportable");
    return phone;
  }

  test("cannot close it while its duty is unanswered", async () => {
    await onTheReport();
    expect(screen.getByRole("button", { name: "Close this case" })).toBeDisabled();
  });

  test("closes it after saying why it is not reportable", async () => {
    await onTheReport();
    await tap("Not reportable");
    await type("Why is it not reportable?", "It was a toe.");
    await tap("Add to the report");
    await gone("Not sent yet");
    await tap("Close this case");
    await tap("Close the case");
    expect(await see("Case closed")).toBeVisible();
  });

  test("shares a PDF that carries the follow-up", async () => {
    const phone = await onTheReport();
    await tap("Share as PDF");
    expect(phone.shared[0].html).toMatch(/Tomas Vega.*RIDDOR 2013, reg 4.*The X-ray is tomorrow/s);
  });
});
