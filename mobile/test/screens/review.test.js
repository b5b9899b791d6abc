import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { cleanupAsync, screen, waitFor } from "@testing-library/react-native";
import { ok } from "../../../server/test/support/people.js";
import {
  CRITICAL,
  decide,
  FAILING,
  jpegBytes,
  photoOn,
  upload,
} from "../../../server/test/support/records.js";
import { openApp, workplace } from "./support/app.js";
import { answerAlert, choose, gone, openFromMore, openTab, see, tap } from "./support/user.js";

async function openFromQueue(reviewer) {
  const phone = await openApp(reviewer);
  await openFromMore("Sign-off queue");
  await tap("Yard check");
  await see("History");
  return phone;
}

async function whatWasShared(phone) {
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  return phone.shared[0];
}

describe("the dashboard", () => {
  test.each([
    [/^Inspections: 3/, "3 records"],
    [/^Failed: 2/, "2 records"],
    [/1 of 3 passed/, "3 records"],
    [/^Failed 2 times/, "2 records"],
    [/^Incidents, week from .*: 1$/, "1 record"],
  ])("opens %s onto %s", async (figure, count) => {
    const { manager, inspect, report } = await workplace();
    for (const values of [FAILING, FAILING, ["yes", "yes", "yes"]]) await inspect({ values });
    await inspect({ values: FAILING, submittedAt: "2020-01-01T12:00:00Z" });
    await report();
    await openApp(manager);
    await openTab("Dashboard");
    await tap(figure);
    expect(await see(count)).toBeVisible();
  });

  test("shows its last figures after a restart with no signal", async () => {
    const { manager, inspect } = await workplace();
    await inspect();
    const phone = await openApp(manager);
    await openTab("Dashboard");
    await see("Live");
    phone.goOffline();
    await phone.launch();

    await openTab("Dashboard");

    await see(/Last updated \d\d:\d\d/);
    expect(screen.getByLabelText(/^Inspections: 1/)).toBeVisible();
  });

  test("keeps its figures when a Wi-Fi login page answers", async () => {
    const { manager, inspect } = await workplace();
    await inspect();
    const phone = await openApp(manager);
    await openTab("Dashboard");
    await see("Live");
    phone.link.intercept = () => ({ status: 200, data: "<html>Accept our terms</html>" });
    await phone.launch();

    await openTab("Dashboard");

    await see(/Last updated/);
    expect(screen.getByLabelText(/^Inspections: 1/)).toBeVisible();
  });

  test("remembers its period after a restart", async () => {
    const phone = await openApp((await workplace()).manager);
    await openTab("Dashboard");
    await choose("Period", "Last 7 days");
    await phone.launch();
    await openTab("Dashboard");
    expect(await see(/change on the 7 days before/)).toBeVisible();
  });

  test("says that a site has no inspections, and gives it no rate", async () => {
    await openApp((await workplace()).manager);
    await openTab("Dashboard");
    expect(
      await screen.findByRole("button", { name: /No inspections in this period/ }),
    ).not.toHaveTextContent(/%/);
  });
});

test("a worker's Home shows their site's pass rate from everyone's inspections", async () => {
  const { worker, manager, inspect } = await workplace();
  await inspect({ by: manager });
  await inspect({ by: manager, values: FAILING });
  await openApp(worker);
  expect(await screen.findByLabelText("Pass rate: 50.0%")).toBeVisible();
});

describe("Form detail", () => {
  test("puts the failed answer first", async () => {
    const { supervisor, inspect } = await workplace();
    await inspect({ values: CRITICAL });
    await openFromQueue(supervisor);
    expect(screen.getAllByText(/^\d\. /).map((text) => text.props.children[0])).toEqual([
      "3",
      "1",
      "2",
    ]);
  });

  test("records a sign-off that did not wait for a photo", async () => {
    const { supervisor, inspect } = await workplace();
    const id = randomUUID();
    await inspect({ id, photos: [photoOn(id)] });
    const phone = await openFromQueue(supervisor);
    await tap("Sign off");
    await answerAlert(phone, "Sign off anyway");
    expect(await see("Signed off with 1 photo still to come")).toBeVisible();
  });

  test("does not sign off without a connection", async () => {
    const { supervisor, inspect } = await workplace();
    await inspect();
    const phone = await openFromQueue(supervisor);
    phone.goOffline();
    await tap("Sign off");
    await waitFor(() => expect(phone.alerts).toMatchObject([{ title: "Not signed off" }]));
  });
});

describe("a shared PDF", () => {
  const MARKUP = '<img src=x onerror="alert(1)">';

  async function sharedPage() {
    const { worker, manager, inspect } = await workplace();
    const label = { shape: "text", color: "red", text: MARKUP, points: [{ x: 0.5, y: 0.5 }] };
    const [photo, bytes] = [{ ...photoOn(randomUUID()), annotations: [label] }, jpegBytes()];
    await inspect({ id: photo.parentId, photos: [photo], notes: MARKUP });
    await ok(upload(worker, photo.id, bytes));
    const phone = await openFromQueue(manager);
    await tap("Share as PDF");
    return { ...(await whatWasShared(phone)), bytes };
  }

  test("holds a photo from another phone", async () => {
    const { html, bytes } = await sharedPage();
    expect(html).toContain(bytes.toString("base64"));
  });

  test("keeps markup in a note and in a photo's label as text", async () => {
    const { html } = await sharedPage();
    expect(html.match(/(<|&lt;)img src=x/g)).toEqual(["&lt;img src=x", "&lt;img src=x"]);
  });
});

test("a manager exports the records that their filter shows", async () => {
  const { manager, inspect } = await workplace();
  await inspect();
  const failed = await inspect({ values: FAILING });
  const phone = await openApp(manager);
  await openFromMore("Records");
  await choose("Result", "Failed");
  await see("1 record");
  await tap("Export as CSV");
  expect(readFileSync(await whatWasShared(phone), "utf8").match(/[\da-f-]{36}/g)).toEqual([
    failed.id,
  ]);
});

test("a supervisor's queue keeps to the sites that they choose", async () => {
  const { organisation, supervisor, inspect } = await workplace();
  await organisation.addSite("South Dock");
  await inspect();
  await openApp(supervisor);
  await openFromMore("My sites");
  await tap("South Dock");
  await tap("Save");
  await gone("Save");
  await tap("Sign-off queue");
  expect(await see("Nothing to sign off")).toBeVisible();
});

describe("a notice", () => {
  async function noticed() {
    const { worker, supervisor, inspect } = await workplace();
    const phone = await openApp(worker);
    await ok(decide(supervisor, await inspect(), "signed_off"));
    await see("1 new");
    return phone;
  }

  test("opens its form from the inbox", async () => {
    await noticed();
    await tap("Notices, 1 new");
    await tap("Signed off: inspection at North Yard");
    expect(await see("Submitted: Pass, 100.0%")).toBeVisible();
  });

  test("that is tapped while the app is closed opens its form at launch", async () => {
    const phone = await noticed();
    await cleanupAsync();
    phone.push.tap(phone.push.shown[0]);
    await phone.launch();
    expect(await see("Submitted: Pass, 100.0%")).toBeVisible();
  });
});
