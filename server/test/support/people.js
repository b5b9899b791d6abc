import { randomUUID } from "node:crypto";
import supertest from "supertest";
import { hashToken, newToken } from "../../src/auth/secrets.js";

const NAMES = {
  worker: "Wanda Reyes",
  supervisor: "Sunil Rao",
  manager: "Marta Klein",
  admin: "Aled Pugh",
};

export const newEmail = () => `${randomUUID()}@example.test`;

/** Calls the API with one person's token, or with none. `plugin` is a superagent plugin. */
export function callerOf(server, accessToken, plugin) {
  const call = (method) => (path, body) => {
    const request = supertest(server.url)[method](path);
    if (accessToken) request.auth(accessToken, { type: "bearer" });
    if (plugin) request.use(plugin);
    return body === undefined ? request : request.send(body);
  };
  const [get, post, put, patch] = ["get", "post", "put", "patch"].map(call);
  return { get, post, put, patch, delete: call("delete") };
}

/** The body of a call that is meant to succeed. */
export async function ok(request) {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** A signed-in person with no organisation. Their session is stored directly, to save the hashing. */
export async function signUp(server, name) {
  const tokens = { accessToken: newToken(), refreshToken: newToken() };
  const user = { id: randomUUID(), email: newEmail(), name };
  await server.pool.query(
    `WITH added AS (INSERT INTO users (id, email, name) VALUES ($1, $2, $3))
     INSERT INTO sessions (user_id, access_hash, refresh_hash, access_expires_at, refresh_expires_at)
     VALUES ($1, $4, $5, 'infinity', 'infinity')`,
    [user.id, user.email, name, hashToken(tokens.accessToken), hashToken(tokens.refreshToken)],
  );
  return { ...user, ...tokens, ...callerOf(server, tokens.accessToken) };
}

/** A new organisation with its admin and first site. `add(role)` invites someone, who accepts. */
export async function createOrganisation(
  server,
  { timeZone = "Europe/London", ...siteDetails } = {},
) {
  const founder = await signUp(server, "Ada Okafor");
  const { organisation, site, user } = await ok(
    founder.post("/organisations", {
      name: "Calder Works",
      timeZone,
      site: { name: "North Yard", address: "1 Quay Road", ...siteDetails },
    }),
  );
  const admin = { ...founder, ...user };

  async function add(role, name = NAMES[role]) {
    const person = await signUp(server, name);
    const invitation = await ok(admin.post("/invitations", { email: person.email, role }));
    return { ...person, ...(await ok(person.post(`/invitations/${invitation.id}/accept`))) };
  }

  const addSite = (name) => ok(admin.post("/sites", { name }));

  return { ...organisation, site, admin, add, addSite };
}

/** The records of one entity that a person's phone would hold after a full sync. */
export async function pulled(person, entity) {
  const changes = [];
  let page = { cursor: 0, hasMore: true };
  while (page.hasMore) {
    page = await ok(person.get(`/changes?since=${page.cursor}`));
    changes.push(...page.changes);
  }
  return changes.filter((each) => each.entity === entity && each.record).map((each) => each.record);
}

export async function noticeTitles(person) {
  return (await pulled(person, "notice")).map((notice) => notice.title);
}
