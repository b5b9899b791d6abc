import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { ROUTES } from "./support/accessTable.js";
import { server } from "./support/fileServer.js";
import { callerOf, createOrganisation, ok, signUp } from "./support/people.js";
import { createWorkplace } from "./support/workplace.js";

const ROLES = ["worker", "supervisor", "manager", "admin"];
const ALLOWED = "allowed";

async function everyCaller(place) {
  const deactivated = await place.organisation.add("admin");
  await ok(place.admin.patch(`/users/${deactivated.id}`, { active: false }));
  return {
    ...Object.fromEntries(ROLES.map((role) => [role, place[role]])),
    outsider: (await createOrganisation(server)).admin,
    deactivated,
    newcomer: await signUp(server, "Noor"),
    signedOut: { id: randomUUID(), ...callerOf(server) },
  };
}

function expectedFor({ least, below = 403, ...row }) {
  const forRole = (role) => (ROLES.indexOf(role) >= ROLES.indexOf(least) ? ALLOWED : below);
  return {
    ...Object.fromEntries(ROLES.map((role) => [role, forRole(role)])),
    outsider: row.namesRecord ? 404 : ALLOWED,
    deactivated: 403,
    newcomer: 403,
    signedOut: 401,
    ...row.except,
  };
}

test("every route has a row in the table", () => {
  expect(Object.keys(ROUTES).sort()).toEqual(server.routes.toSorted());
});

describe("each kind of caller gets what the table says from", () => {
  test.each(Object.entries(ROUTES))("%s", async (_route, row) => {
    const place = await createWorkplace(server);
    const author = await place.organisation.add("worker", "Olga Berg");
    const outcomes = {};

    for (const [name, caller] of Object.entries(await everyCaller(place))) {
      const { status } = await row.call(caller, { ...place, author, server });
      outcomes[name] = status < 300 ? ALLOWED : status;
    }

    expect(outcomes).toEqual(expectedFor(row));
  });
});
