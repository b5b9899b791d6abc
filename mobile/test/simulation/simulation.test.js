import { expect, test } from "vitest";
import { server } from "../../../server/test/support/fileServer.js";
import { simulate } from "./story.js";

test.each([1, 2, 3])("with seed %i, 200 faults lose nothing and double nothing", async (seed) => {
  const { work, findings } = await simulate(server, { seed, faults: 200 });
  expect(work["forms submitted"]).toBeGreaterThan(10);
  expect(findings).toEqual([]);
});

test("the simulation goes red when the server forgets which items it has accepted", async ({
  onTestFinished,
}) => {
  await server.pool.query(`
    CREATE FUNCTION forget() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN NEW.item_id = gen_random_uuid(); RETURN NEW; END';
    CREATE TRIGGER forget BEFORE INSERT ON outbox_receipts FOR EACH ROW EXECUTE FUNCTION forget()`);
  onTestFinished(() => server.pool.query("DROP FUNCTION forget CASCADE"));

  const { findings } = await simulate(server, { seed: 1, faults: 200 });

  expect(findings).toContainEqual(expect.stringContaining("is not shown as sent"));
});
