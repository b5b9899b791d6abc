import { describe, expect, test } from "vitest";
import { server } from "./support/fileServer.js";
import { createOrganisation, ok, pulled, signUp } from "./support/people.js";
import { mailsTo } from "./support/server.js";

const DETAILS = { name: "Brook Mills", timeZone: "America/Chicago", site: { name: "Mill" } };

async function invited() {
  const { admin, id } = await createOrganisation(server);
  const guest = await signUp(server, "");
  const details = { email: guest.email.toUpperCase(), name: "Gita Shah", role: "Supervisor" };
  return { orgId: id, admin, guest, invitation: await ok(admin.post("/invitations", details)) };
}

describe("setting up", () => {
  test("makes the founder the admin", async () => {
    const founder = await signUp(server, "Ada");
    const { body } = await founder.post("/organisations", DETAILS);
    expect(body.user).toMatchObject({ orgId: body.organisation.id, role: "admin" });
  });

  test("publishes the starter templates", async () => {
    const { admin } = await createOrganisation(server);
    const templates = await pulled(admin, "template");
    expect(
      templates.map(({ name, status, questions }) => [name, status, questions.length]),
    ).toEqual([
      ["Site safety inspection", "published", 40],
      ["Forklift pre-use check", "published", 15],
      ["Fire safety audit", "published", 21],
      ["Hazard report", "published", 2],
      ["Incident report", "published", 4],
      ["Near miss report", "published", 2],
    ]);
  });

  test("is refused for someone who already has an organisation", async () => {
    const { admin } = await createOrganisation(server);
    expect((await admin.post("/organisations", DETAILS)).status).toBe(409);
  });

  test("names each field that is wrong", async () => {
    const founder = await signUp(server, "Ada");
    const { body } = await founder.post("/organisations", {
      name: " ",
      timeZone: "Mars",
      site: {},
    });
    expect(Object.keys(body.fields)).toEqual(["name", "timeZone", "site.name"]);
  });
});

describe("an invitation", () => {
  test("is mailed to its addressee", async () => {
    const { guest } = await invited();
    await expect
      .poll(() => mailsTo(server, guest)[0]?.subject)
      .toBe("Join Calder Works on Handrail");
  });

  test("is offered, and puts nobody in the organisation by itself", async () => {
    const { guest } = await invited();
    expect(await ok(guest.get("/me"))).toMatchObject({
      user: { orgId: null },
      invitations: [{ organisationName: "Calder Works" }],
    });
  });

  test("gives its role to the person who accepts", async () => {
    const { orgId, guest, invitation } = await invited();
    const { body } = await guest.post(`/invitations/${invitation.id}/accept`);
    expect(body).toMatchObject({ orgId, role: "supervisor", name: "Gita Shah" });
  });

  test("cannot be accepted by anyone else", async () => {
    const { invitation } = await invited();
    const stranger = await signUp(server, "Stan");
    expect((await stranger.post(`/invitations/${invitation.id}/accept`)).status).toBe(404);
  });

  test("cannot be accepted once withdrawn", async () => {
    const { admin, guest, invitation } = await invited();
    await admin.delete(`/invitations/${invitation.id}`);
    expect((await guest.post(`/invitations/${invitation.id}/accept`)).status).toBe(404);
  });

  test("is refused for a member", async () => {
    const { admin } = await createOrganisation(server);
    const { body } = await admin.post("/invitations", { email: admin.email, role: "worker" });
    expect(body.fields).toEqual({ email: "This person is already in your organisation." });
  });
});

describe("managing people", () => {
  test("a change of role takes effect on the next request", async () => {
    const { admin, add } = await createOrganisation(server);
    const manager = await add("manager");
    await admin.patch(`/users/${manager.id}`, { role: "worker" });
    expect((await manager.get("/dashboard")).status).toBe(403);
  });

  test("a reactivated user's session works again", async () => {
    const { admin, add } = await createOrganisation(server);
    const worker = await add("worker");
    await admin.patch(`/users/${worker.id}`, { active: false });
    await admin.patch(`/users/${worker.id}`, { active: true });
    expect((await worker.get("/changes")).status).toBe(200);
  });

  test.each([{ role: "manager" }, { active: false }])(
    "the last admin cannot become %o",
    async (change) => {
      const { admin } = await createOrganisation(server);
      expect((await admin.patch(`/users/${admin.id}`, change)).status).toBe(409);
    },
  );

  test("two admins who demote each other at once leave one admin", async () => {
    const { admin, add } = await createOrganisation(server);
    const other = await add("admin");
    await Promise.all([
      admin.patch(`/users/${other.id}`, { role: "worker" }),
      other.patch(`/users/${admin.id}`, { role: "worker" }),
    ]);
    expect((await pulled(admin, "user")).map((user) => user.role).sort()).toEqual([
      "admin",
      "worker",
    ]);
  });

  test("phones are not given colleagues' e-mail addresses", async () => {
    const { admin, add } = await createOrganisation(server);
    const people = await pulled(await add("worker"), "user");
    expect(people[0]).toMatchObject({ id: admin.id });
    expect(people[0]).not.toHaveProperty("email");
  });
});

describe("a site", () => {
  test("keeps the details that a change leaves out", async () => {
    const details = { regulator: "california", emergencyPhone: "+1 555 0100" };
    const { admin, site } = await createOrganisation(server, details);
    const { body } = await admin.patch(`/sites/${site.id}`, { active: false });
    expect(body).toEqual({ ...site, active: false });
  });

  test("cannot take another's name, whatever its case or spacing", async () => {
    const { admin } = await createOrganisation(server);
    const { body } = await admin.post("/sites", { name: " north  YARD " });
    expect(body.fields).toEqual({ name: "Another site already has this name." });
  });
});
