import { readFileSync } from "node:fs";
import { screen } from "@testing-library/react-native";
import { pdfBytes, publishDocument } from "../../../server/test/support/records.js";
import { openApp, workplace } from "./support/app.js";
import {
  answerAlert,
  goBack,
  gone,
  openFromMore,
  openTab,
  pickDate,
  see,
  tap,
  type,
} from "./support/user.js";

test("a document that was opened once opens again offline", async () => {
  const { worker, manager } = await workplace();
  const bytes = pdfBytes();
  await publishDocument(manager, { bytes });
  const phone = await openApp(worker);
  await openTab("Documents");
  await tap("Fire plan");
  await screen.findByLabelText("PDF pages");
  await goBack();

  phone.goOffline();
  await tap("Available offline");

  expect(readFileSync((await screen.findByLabelText("PDF pages")).props.uri)).toEqual(bytes);
});

test("a search finds a document by its category, in any letter case", async () => {
  const { worker, manager } = await workplace();
  await publishDocument(manager);
  await publishDocument(manager, { title: "Lifting guide", category: "Procedures" });
  await openApp(worker);
  await openTab("Documents");
  await see("Fire plan");
  await type("Search documents", " PROCEDURE ");
  await gone("Fire plan");
  expect(screen.getByText("Lifting guide")).toBeVisible();
});

test.each([
  ["manager", 1],
  ["worker", 0],
])("a %s sees %i flags on a document that is past its review date", async (role, count) => {
  const place = await workplace();
  await publishDocument(place.manager, { reviewDate: "2020-01-01" });
  await openApp(place[role]);
  await openTab("Documents");
  await see("Fire plan");
  expect(screen.queryAllByText("Past its review date")).toHaveLength(count);
});

test("a manager uploads a document with a regulation attached", async () => {
  const phone = await openApp((await workplace()).manager);
  phone.pickedDocument = {
    uri: phone.takePhoto(pdfBytes()).uri,
    name: "isolation.pdf",
    size: 2000,
  };
  await openTab("Documents");
  await tap("Upload a document");
  await tap(/^File: /);
  await type("Title", "Isolation procedure");
  await type("Category", "Procedures");
  await pickDate("Review date", "2099-01-01T12:00");
  await tap("Attach a regulation");
  await type("Search regulations", "lockout");
  await tap(/^The control of hazardous energy/);
  await tap("Upload");

  expect(await screen.findByRole("button", { name: "Isolation procedure" })).toHaveTextContent(
    /29 CFR 1910.147/,
  );
});

test("a manager retires a document", async () => {
  const { manager } = await workplace();
  await publishDocument(manager);
  const phone = await openApp(manager);
  await openTab("Documents");
  await tap("Fire plan");
  await tap("Manage this document");
  await tap("Retire this document");
  await answerAlert(phone, "Retire");
  expect(await see("This document has been retired")).toBeVisible();
});

test("the regulation lookup says that it needs a connection", async () => {
  const phone = await openApp((await workplace()).worker);
  phone.goOffline();
  await openFromMore("Regulation lookup");
  expect(await see("This needs a connection")).toBeVisible();
});
