import { parse } from "csv-parse/sync";
import { describe, expect, test } from "vitest";
import { server } from "./support/fileServer.js";
import { ok } from "./support/people.js";
import { addFollowUp, decide, FAILING, personHurt } from "./support/records.js";
import { createWorkplace } from "./support/workplace.js";

async function listedIds(person, query) {
  const { items } = await ok(person.get(`/forms?${query}`));
  return items.map((form) => form.id);
}

async function exported(manager, query = "") {
  const { text } = await manager.get(`/forms/export?${query}`);
  return parse(text, { columns: true, bom: true });
}

describe("the sign-off queue", () => {
  test("lists what still waits, oldest first", async () => {
    const { supervisor, inspect } = await createWorkplace(server);
    const [first, signed, last] = [await inspect(), await inspect(), await inspect()];
    await ok(decide(supervisor, signed, "signed_off"));
    expect(await listedIds(supervisor, "status=submitted")).toEqual([first.id, last.id]);
  });

  test("keeps to a supervisor's own sites", async () => {
    const { organisation, supervisor, inspect } = await createWorkplace(server);
    const dock = await organisation.addSite("South Dock");
    await inspect();
    const atDock = await inspect({ site: dock });
    await ok(supervisor.put("/me/sites", { siteIds: [dock.id] }));
    expect(await listedIds(supervisor, "status=submitted")).toEqual([atDock.id]);
  });
});

describe("the list of records", () => {
  test("shows a worker only their own", async () => {
    const { worker, manager, inspect } = await createWorkplace(server);
    const own = await inspect();
    await inspect({ by: manager });
    expect(await listedIds(worker, "")).toEqual([own.id]);
  });

  test("filters by kind, and takes a blank filter as none", async () => {
    const { manager, inspect, report } = await createWorkplace(server);
    await inspect();
    const incident = await report();
    expect(await listedIds(manager, "status=&siteId=&kind=incident&cursor=")).toEqual([
      incident.id,
    ]);
  });

  test("filters by a failed question", async () => {
    const { manager, template, inspect } = await createWorkplace(server);
    await inspect();
    const failed = await inspect({ values: FAILING });
    expect(await listedIds(manager, `failedQuestionId=${template.questions[0].id}`)).toEqual([
      failed.id,
    ]);
  });

  test.each(["order=newest", "status=submitted"])(
    "pages through forms of one instant without a gap (%s)",
    async (query) => {
      const { manager, inspect } = await createWorkplace(server);
      server.time = "2027-03-17T17:00:00.000Z";
      const forms = [await inspect(), await inspect(), await inspect()];

      const first = await ok(manager.get(`/forms?${query}&limit=2`));
      const rest = await listedIds(manager, `${query}&limit=2&cursor=${first.nextCursor}`);

      const ids = [...first.items.map((form) => form.id), ...rest];
      expect(ids.sort()).toEqual(forms.map((form) => form.id).sort());
    },
  );

  test.each(["cursor=nonsense", "from=01/02/2027", "kind=memo"])(
    "refuses %s by name",
    async (query) => {
      const { manager } = await createWorkplace(server);
      const { status, body } = await manager.get(`/forms?${query}`);
      expect([status, Object.keys(body.fields)[0].split(".")[0]]).toEqual([
        400,
        query.split("=")[0],
      ]);
    },
  );
});

describe("the CSV", () => {
  test("of no records is a byte-order mark and a header", async () => {
    const { manager } = await createWorkplace(server);
    expect((await manager.get("/forms/export")).text).toMatch(/^\uFEFF"Date",.*"Reference"\r\n$/);
  });

  test("holds the filtered records in the organisation's time", async () => {
    const { manager, inspect } = await createWorkplace(server, { timeZone: "Asia/Tokyo" });
    await inspect();
    await inspect({ values: FAILING, submittedAt: "2026-06-30T20:00:00Z" });
    expect(await exported(manager, "result=fail")).toMatchObject([
      {
        Date: "2026-07-01 05:00",
        Score: "75",
        Result: "Fail",
        "Failed questions": "Are walkways clear?",
      },
    ]);
  });

  test.each(["=1+1", "+1+1", "-1+1", "@SUM(A1)", "\t=1+1"])(
    "keeps %j from running as a formula",
    async (notes) => {
      const { manager, inspect } = await createWorkplace(server);
      await inspect({ notes });
      expect((await exported(manager))[0].Notes).toBe(`'${notes}`);
    },
  );

  test("leaves a negative number a number", async () => {
    const { manager, inspect } = await createWorkplace(server);
    await inspect({ lat: 53.8, lng: -1.55 });
    expect((await exported(manager))[0].Longitude).toBe("-1.55");
  });

  test("keeps awkward text in its cell", async () => {
    const { manager, inspect } = await createWorkplace(server);
    const notes = 'Zoë said "no", twice;\nthen left 🙂';
    await inspect({ notes });
    expect((await exported(manager))[0].Notes).toBe(notes);
  });

  test("carries an incident's follow-up", async () => {
    const { manager, report } = await createWorkplace(server, { regulator: "great_britain" });
    const form = await report({
      occurredAt: "2026-01-05T02:10:00Z",
      people: [personHurt(["fracture"])],
    });
    await addFollowUp(manager, form, {
      type: "cause",
      text: "Loose tread",
      at: "2026-01-06T09:00:00Z",
    });
    expect((await exported(manager))[0]).toMatchObject({
      "People hurt":
        "Tomas Vega. Agency worker, Broken leg. Fracture, other than of a finger, thumb or toe",
      "Reporting duties": expect.stringContaining("due 2026-01-15 02:10: May be reportable"),
      "Follow-up": "2026-01-06 09:00, Marta Klein, Cause: Loose tread",
    });
  });

  test("is cut off, and not ended as if whole, when the server fails partway", async ({
    onTestFinished,
  }) => {
    const { manager, inspect } = await createWorkplace(server);
    await inspect({ notes: "x".repeat(2000) });
    const broken = await inspect({ submittedAt: "2020-01-01T00:00:00Z" });
    await server.pool.query("UPDATE forms SET people = 'null' WHERE id = $1", [broken.id]);
    onTestFinished(() =>
      server.pool.query("UPDATE forms SET people = '[]' WHERE id = $1", [broken.id]),
    );
    await expect(ok(manager.get("/forms/export"))).rejects.toThrow();
  });

  test("runs past one page of 200", async () => {
    const { manager, inspect } = await createWorkplace(server);
    for (let count = 0; count < 205; count += 1) await inspect();
    expect(new Set((await exported(manager)).map((row) => row.Reference)).size).toBe(205);
  });
});
