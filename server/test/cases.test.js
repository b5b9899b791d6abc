import { describe, expect, test } from "vitest";
import { server } from "./support/fileServer.js";
import { noticeTitles, ok } from "./support/people.js";
import {
  addFollowUp,
  decide,
  personHurt,
  publishReportTemplate,
  raiseAction,
} from "./support/records.js";
import { createWorkplace } from "./support/workplace.js";

async function injury(outcomes, regulator = "us_osha") {
  const place = await createWorkplace(server, { regulator });
  const person = personHurt(outcomes);
  const form = await place.report({ people: [person] });
  return {
    ...place,
    form,
    read: () => ok(place.manager.get(`/forms/${form.id}`)),
    close: (body) => place.manager.post(`/forms/${form.id}/close`, body),
    addOutcome: (outcome, entry) =>
      ok(
        addFollowUp(place.worker, form, {
          type: "outcome",
          personId: person.id,
          outcome,
          ...entry,
        }),
      ),
  };
}

const told = (duty) => ({
  type: "regulator_told",
  dutyKey: duty.key,
  toldAt: new Date().toISOString(),
  method: "phone",
});

describe("a follow-up", () => {
  test("leaves the first report as it was sent", async () => {
    const { supervisor, form, read } = await injury();
    await addFollowUp(supervisor, form, { type: "severity", severity: "high" });
    expect(await read()).toMatchObject({ severity: "low", currentSeverity: "high" });
  });

  test("is signed by whoever sent it", async () => {
    const { worker, form } = await injury();
    const { body } = await addFollowUp(worker, form, {
      type: "note",
      text: "Back at work",
      userName: "Boss",
    });
    expect(body.record.followUps).toMatchObject([
      { text: "Back at work", userName: "Wanda Reyes" },
    ]);
  });

  test.each(["returned", "signed_off"])("is accepted on a report that was %s", async (decision) => {
    const { worker, supervisor, form } = await injury();
    await ok(decide(supervisor, form, decision));
    expect((await addFollowUp(worker, form, { type: "note", text: "Update" })).status).toBe(200);
  });

  test.each([
    ["worker", { type: "cause", text: "Wet floor" }],
    ["worker", { type: "severity", severity: "low" }],
    ["supervisor", { type: "not_reportable", dutyKey: "any", text: "Minor" }],
  ])("from a %s cannot be %o", async (role, entry) => {
    const place = await injury();
    expect((await addFollowUp(place[role], place.form, entry)).status).toBe(403);
  });

  test("from a fast clock does not push a deadline back", async () => {
    const { addOutcome, read } = await injury();
    server.time = "2099-01-01T00:00:00.000Z";
    await addOutcome(
      { type: "admitted", learntAt: "2099-01-03T00:00:00Z" },
      { at: "2099-01-03T00:00:00Z" },
    );
    expect((await read()).duties[0].dueAt).toBe("2099-01-02T00:00:00.000Z");
  });
});

describe("closing", () => {
  test("is refused while a duty is unanswered", async () => {
    const { close } = await injury(["admitted"]);
    expect((await close()).status).toBe(409);
  });

  test("goes ahead once the regulator has been told", async () => {
    const { manager, form, read, close } = await injury(["admitted"]);
    await ok(addFollowUp(manager, form, told((await read()).duties[0])));
    expect((await close()).body).toMatchObject({ caseOpen: false, dutyDueAt: null });
  });

  test("takes a reason while an action is unverified", async () => {
    const { worker, site, form, close } = await injury();
    await raiseAction(worker, { assignee: worker, site, formId: form.id });
    expect((await close({ reason: " " })).body.fields).toEqual({
      reason: "1 action is not verified. Say why this can close anyway.",
    });
  });

  test("records its reason in the history", async () => {
    const { worker, site, form, close } = await injury();
    await raiseAction(worker, { assignee: worker, site, formId: form.id });
    const { history } = await ok(close({ reason: "Stairs demolished" }));
    expect(history.at(-1)).toMatchObject({
      type: "closed",
      comment: "Stairs demolished",
      unverifiedActions: 1,
    });
  });

  test("tells the reporter", async () => {
    const { worker, close } = await injury();
    await close();
    expect(await noticeTitles(worker)).toEqual(["Closed: incident at North Yard"]);
  });

  test("is undone by an entry that opens a duty", async () => {
    const { addOutcome, read, close } = await injury();
    await ok(close());
    await addOutcome({ type: "death" });
    expect(await read()).toMatchObject({ closedAt: null, caseOpen: true });
  });

  test("is not undone by a note", async () => {
    const { worker, form, read, close } = await injury();
    await ok(close());
    await ok(addFollowUp(worker, form, { type: "note", text: "Back at work" }));
    expect((await read()).caseOpen).toBe(false);
  });
});

describe("sign-off", () => {
  async function nearMiss() {
    const place = await createWorkplace(server, { regulator: "great_britain" });
    const template = await publishReportTemplate(place.organisation, "near_miss");
    return { ...place, form: await place.report({ template }) };
  }

  test("does not end an incident", async () => {
    const { supervisor, form } = await injury();
    expect((await ok(decide(supervisor, form, "signed_off"))).caseOpen).toBe(true);
  });

  test("ends a near miss", async () => {
    const { supervisor, form } = await nearMiss();
    expect((await ok(decide(supervisor, form, "signed_off"))).caseOpen).toBe(false);
  });

  test("does not end a near miss that was a dangerous occurrence", async () => {
    const { supervisor, form } = await nearMiss();
    await ok(
      addFollowUp(supervisor, form, { type: "dangerous_occurrence", text: "Hoist collapsed" }),
    );
    expect((await ok(decide(supervisor, form, "signed_off"))).caseOpen).toBe(true);
  });
});

describe("giving a site a regulator", () => {
  test("starts the clock on its open reports", async () => {
    const { admin, manager, site, form } = await injury(["amputation"], "none");
    await ok(admin.patch(`/sites/${site.id}`, { regulator: "california" }));
    expect((await ok(manager.get("/dashboard"))).deadlines).toMatchObject([{ id: form.id }]);
  });

  test("leaves its closed reports closed", async () => {
    const { admin, site, read, close } = await injury(["amputation"], "none");
    await ok(close());
    await ok(admin.patch(`/sites/${site.id}`, { regulator: "california" }));
    expect(await read()).toMatchObject({ caseOpen: false, duties: [] });
  });
});
