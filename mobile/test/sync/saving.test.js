import { describe, expect, test } from "vitest";
import { PASSING, publishTemplate } from "../../../server/test/support/records.js";
import { listSites } from "../../database/directory.js";
import { recoverOpenDraft } from "../../sync/camera.js";
import { holdNextReply } from "../support/link.js";
import { inTheField } from "./field.js";

const answerTo = (form, question) =>
  form.answers.find((answer) => answer.questionId === question.id);

describe("when the app is killed while a note has focus", () => {
  async function killedMidNote() {
    const { phone, yardCheck, template } = await inTheField();
    const draft = await phone.fillIn(yardCheck);
    draft.goTo(1);
    await draft.setAnswer(template.questions[1].id, { note: "Two lamps are ou" });
    await phone.launch();
    return { phone, id: draft.id, question: template.questions[1] };
  }

  test("the note is there", async () => {
    const { phone, id, question } = await killedMidNote();
    expect(answerTo(await phone.form(id), question).note).toBe("Two lamps are ou");
  });

  test("the draft reopens at that question", async () => {
    const { phone, id } = await killedMidNote();
    expect(await phone.form(await recoverOpenDraft(phone.workspace))).toMatchObject({
      id,
      step: 1,
    });
  });
});

test("a last answer followed at once by three taps on Submit arrives as one form with that answer", async () => {
  const { phone, yardCheck, template, onServer } = await inTheField();
  const draft = await phone.fillIn(yardCheck);

  draft.setAnswer(template.questions[2].id, { value: "no" });
  await Promise.all([draft.submit(), draft.submit(), draft.submit()]);
  await phone.settle();

  expect(await onServer(draft.id)).toMatchObject({ score: 50, history: [{ type: "submitted" }] });
});

test("50 autosaves that run while a pulled page is applied all land, and so does the page", async () => {
  const { phone, organisation, site } = await inTheField();
  const questions = Array.from({ length: 50 }, (_, index) => ({
    text: `Reading ${index}`,
    type: "text",
  }));
  const template = await publishTemplate(organisation, { scored: false, questions });
  await phone.sync();
  const draft = await phone.fillIn({ template, site });
  await organisation.addSite("South Dock");
  const page = holdNextReply(phone.link, "/changes");
  const syncing = phone.sync();
  await page.answered;

  page.release();
  for (const question of template.questions)
    await draft.setAnswer(question.id, { value: question.text });
  await syncing;

  const [form, sites] = [await phone.form(draft.id), await phone.read(listSites)];
  expect([form.answers.length, sites.length]).toEqual([50, 2]);
});

describe("when the disk is full", () => {
  const LONG_NOTE = "🙂".repeat(2000);

  async function failedSave() {
    const { phone, yardCheck, template } = await inTheField();
    const draft = await phone.fillIn(yardCheck);
    await phone.fillDisk();
    await draft.setAnswer(template.questions[0].id, { note: LONG_NOTE });
    return { phone, draft, template };
  }

  test("the draft says that it is not saved", async () => {
    const { draft } = await failedSave();
    expect(draft.current().isUnsaved).toBe(true);
  });

  test("earlier answers are intact", async () => {
    const { phone, draft } = await failedSave();
    expect((await phone.form(draft.id)).answers.map((answer) => answer.value)).toEqual(PASSING);
  });

  test("Submit fails, and does not send the form without the unsaved note", async () => {
    const { draft } = await failedSave();
    await expect(draft.submit()).rejects.toThrow(/disk is full/);
  });

  test("the unsaved note goes with the next change, once there is room", async () => {
    const { phone, draft, template } = await failedSave();
    await phone.freeDisk();
    await draft.goTo(1);
    expect(answerTo(await phone.form(draft.id), template.questions[0]).note).toBe(LONG_NOTE);
  });
});

test("a note with a NUL and half an emoji arrives as its readable text", async () => {
  const { phone, yardCheck, onServer } = await inTheField();
  const id = await phone.submit({ ...yardCheck, notes: "Oil\u0000 leak\ud83d by door 3" });
  expect((await onServer(id)).notes).toBe("Oil leak by door 3");
});
