// One row for each route. `least` is the least role that is let in, and `below` what lesser roles
// get. With `namesRecord`, the call is about a record, which another organisation must not find.
// Each call makes the record that it needs, and that record's author is none of the callers.
import { randomUUID } from "node:crypto";
import { newEmail, ok, signUp } from "./people.js";
import {
  decide,
  moveAction,
  photoOn,
  publishDocument,
  raiseAction,
  sendForm,
  upload,
} from "./records.js";

const ANY_ACCOUNT = { deactivated: "allowed", newcomer: "allowed" };

const open = (call) => ({
  least: "worker",
  except: { ...ANY_ACCOUNT, signedOut: "allowed" },
  call,
});
const from = (least, call, options) => ({ least, call, ...options });
const onRecord = (least, call, options) => ({ least, call, namesRecord: true, ...options });
const hiddenFromWorkers = (call) => onRecord("supervisor", call, { below: 404 });

const aForm = ({ inspect, author }) => inspect({ by: author });
const aReport = ({ report, author }) => report({ by: author });
const anAction = ({ author, site }) => raiseAction(author, { assignee: author, site });
const aDocument = ({ manager }) => publishDocument(manager);
const anInvitation = ({ admin }, email = newEmail()) =>
  ok(admin.post("/invitations", { email, role: "worker" }));

async function aResubmittedForm(place) {
  const form = await aForm(place);
  await ok(decide(place.admin, form, "returned"));
  return place.inspect({ by: place.author, id: form.id, baseRevision: 1 });
}

async function aPhotoKey({ inspect, author }) {
  const photo = photoOn(randomUUID());
  await inspect({ by: author, id: photo.parentId, photos: [photo] });
  return (await ok(upload(author, photo.id))).remoteKey;
}

async function aRefreshToken({ server }) {
  const { refreshToken } = await signUp(server, "Noor");
  return { refreshToken };
}

export const ROUTES = {
  "GET /health": open((as) => as.get("/health")),
  "POST /auth/code": open((as) => as.post("/auth/code", { email: newEmail() })),
  "POST /auth/verify": open(async (as, { author }) => {
    await ok(author.put("/auth/password", { password: "correct horse" }));
    return as.post("/auth/verify", { email: author.email, password: "correct horse" });
  }),
  "POST /auth/refresh": open(async (as, place) =>
    as.post("/auth/refresh", await aRefreshToken(place)),
  ),
  "POST /auth/sign-out": open(async (as, place) =>
    as.post("/auth/sign-out", await aRefreshToken(place)),
  ),
  "PUT /auth/password": from("worker", (as) =>
    as.put("/auth/password", { password: "correct horse" }),
  ),

  "GET /me": from("worker", (as) => as.get("/me"), { except: ANY_ACCOUNT }),
  "PATCH /me": from("worker", (as) => as.patch("/me", { name: "Kim" }), {
    except: { newcomer: "allowed" },
  }),
  "PUT /me/sites": from("supervisor", (as) => as.put("/me/sites", { siteIds: [] })),
  "POST /organisations": onlyNewcomers((as) =>
    as.post("/organisations", { name: "Brook Mills", timeZone: "UTC", site: { name: "Mill" } }),
  ),
  "POST /invitations/:id/accept": onlyNewcomers(async (as, { server }) => {
    const admin = await signUp(server, "Ines");
    await ok(
      admin.post("/organisations", { name: "Ines Ltd", timeZone: "UTC", site: { name: "Shop" } }),
    );
    return as.post(`/invitations/${(await anInvitation({ admin }, as.email)).id}/accept`);
  }),

  "GET /users": from("admin", (as) => as.get("/users")),
  "PATCH /users/:id": onRecord("admin", (as, { author }) =>
    as.patch(`/users/${author.id}`, { role: "worker" }),
  ),
  "GET /invitations": from("admin", (as) => as.get("/invitations")),
  "POST /invitations": from("admin", (as) =>
    as.post("/invitations", { email: newEmail(), role: "worker" }),
  ),
  "DELETE /invitations/:id": onRecord("admin", async (as, place) =>
    as.delete(`/invitations/${(await anInvitation(place)).id}`),
  ),
  "POST /sites": from("admin", (as) => as.post("/sites", { name: `Dock ${randomUUID()}` })),
  "PATCH /sites/:id": onRecord("admin", (as, { site }) =>
    as.patch(`/sites/${site.id}`, { name: "Yard" }),
  ),

  "GET /templates": from("admin", (as) => as.get("/templates")),
  "POST /templates": from("admin", (as, { template }) => as.post("/templates", template)),
  "GET /templates/:id": onRecord("admin", (as, { template }) =>
    as.get(`/templates/${template.id}`),
  ),
  "PUT /templates/:id": onRecord("admin", (as, { template }) =>
    as.put(`/templates/${template.id}`, template),
  ),
  "POST /templates/:id/publish": onRecord("admin", (as, { template }) =>
    as.post(`/templates/${template.id}/publish`),
  ),
  "POST /templates/:id/retire": onRecord("admin", (as, { template }) =>
    as.post(`/templates/${template.id}/retire`),
  ),

  "POST /sync/outbox": onRecord("worker", (as, { inspection }) => sendForm(as, inspection())),
  "GET /changes": from("worker", (as) => as.get("/changes")),
  "POST /media": from("worker", (as) => upload(as, randomUUID())),
  "GET /media/:key": hiddenFromWorkers(async (as, place) =>
    as.get(`/media/${await aPhotoKey(place)}`),
  ),

  "GET /forms": from("worker", (as) => as.get("/forms")),
  "GET /forms/count": from("worker", (as) => as.get("/forms/count")),
  "GET /forms/urgent": from("supervisor", (as) => as.get("/forms/urgent")),
  "GET /forms/export": from("manager", (as) => as.get("/forms/export")),
  "GET /forms/:id": hiddenFromWorkers(async (as, place) =>
    as.get(`/forms/${(await aForm(place)).id}`),
  ),
  "GET /forms/:id/submissions/:revision": hiddenFromWorkers(async (as, place) =>
    as.get(`/forms/${(await aResubmittedForm(place)).id}/submissions/1`),
  ),
  "POST /forms/:id/signoff": onRecord("supervisor", async (as, place) =>
    decide(as, await aForm(place), "signed_off"),
  ),
  "POST /forms/:id/acknowledge": onRecord("supervisor", async (as, place) =>
    as.post(`/forms/${(await aReport(place)).id}/acknowledge`),
  ),
  "POST /forms/:id/close": onRecord("manager", async (as, place) =>
    as.post(`/forms/${(await aReport(place)).id}/close`),
  ),
  "GET /dashboard": from("supervisor", (as) => as.get("/dashboard")),
  "GET /sites/:id/totals": onRecord("worker", (as, { site }) => as.get(`/sites/${site.id}/totals`)),

  "GET /actions": from("worker", (as) => as.get("/actions")),
  "GET /actions/count": from("worker", (as) => as.get("/actions/count")),
  "GET /actions/:id": onRecord("worker", async (as, place) =>
    as.get(`/actions/${(await anAction(place)).id}`),
  ),
  "PATCH /actions/:id": onRecord("supervisor", async (as, place) =>
    as.patch(`/actions/${(await anAction(place)).id}`, { dueDate: "2099-12-31" }),
  ),
  "POST /actions/:id/events": onRecord("supervisor", async (as, place) => {
    const done = await ok(moveAction(place.author, await anAction(place), "done"));
    return moveAction(as, done, "verified");
  }),

  "POST /documents": from("manager", async (as) => {
    const id = randomUUID();
    await upload(as, id);
    return as.post("/documents", {
      id,
      title: "Plan",
      category: "Fire",
      version: "1",
      reviewDate: "2099-01-01",
    });
  }),
  "PATCH /documents/:id": onRecord("manager", async (as, place) =>
    as.patch(`/documents/${(await aDocument(place)).id}`, { regulationRefs: [] }),
  ),
  "POST /documents/:id/retire": onRecord("manager", async (as, place) =>
    as.post(`/documents/${(await aDocument(place)).id}/retire`),
  ),
  "GET /regulations": from("worker", (as) => as.get("/regulations?q=ladder")),
};

function onlyNewcomers(call) {
  const members = ["worker", "supervisor", "manager", "admin", "outsider", "deactivated"];
  const except = { ...Object.fromEntries(members.map((name) => [name, 409])), newcomer: "allowed" };
  return { least: "worker", except, call };
}
