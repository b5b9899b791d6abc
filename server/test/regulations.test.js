import { expect, test } from "vitest";
import { server } from "./support/fileServer.js";
import { createOrganisation, ok } from "./support/people.js";

async function search(q) {
  const { admin } = await createOrganisation(server);
  const { items } = await ok(admin.get("/regulations").query({ q }));
  return items.map((item) => item.citation);
}

test.each([
  ["forklift", "29 CFR 1910.178"],
  ["Fork lift", "29 CFR 1910.178"],
  ["forklifts", "29 CFR 1910.178"],
  ["lockout", "29 CFR 1910.147"],
  ["lock-out/tag-out", "29 CFR 1910.147"],
  ["scaffold", "29 CFR 1926.451"],
  ["scafold", "29 CFR 1926.451"],
  ["hard hat", "29 CFR 1910.135"],
  ["trench", "29 CFR 1926.652"],
  ["working at height", "SI 2005/735"],
])("%j puts %s in the first five", async (query, citation) => {
  expect((await search(query)).slice(0, 5)).toContain(citation);
});

test.each([
  ["RIDDOR", "SI 2013/1471"],
  [" coshh ", "SI 2002/2677"],
  ["1910.147", "29 CFR 1910.147"],
  ["29CFR §1910.147(c)(4)", "29 CFR 1910.147"],
  ["OSHA 1910,147", "29 CFR 1910.147"],
  ["1904.1", "29 CFR 1904.1"],
])("%j puts %s first", async (query, citation) => {
  expect((await search(query))[0]).toBe(citation);
});

test.each(["", "zzzzzz"])("%j finds nothing", async (query) => {
  expect(await search(query)).toEqual([]);
});
