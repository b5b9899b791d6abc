import { setImmediate } from "node:timers/promises";
import { SECOND } from "@handrail/core/dates.js";
import axios from "axios";
import { findForm } from "../../database/formReads.js";
import { countUnsent, listShownItems } from "../../database/outbox.js";
import { toNewPhoto } from "../../sync/camera.js";
import { openDraft } from "../../sync/draft.js";
import { startDraft } from "../../sync/queueForms.js";
import { runtimeOf } from "../../sync/runtime.js";
import { createManualClock } from "./clock.js";
import { createHandset } from "./handset.js";

export const NOTHING_UNSENT = { items: 0, photos: 0, problems: 0 };

/** The app's own database and sync code, without screens, on a handset whose clock the test drives. */
export function createPhone(server) {
  const phone = createHandset({ apiUrl: server.url, axios, clock: createManualClock() });

  return Object.assign(phone, {
    async launch() {
      phone.workspace?.sync.stopFollowing();
      phone.services = phone.boot();
      phone.runtime = runtimeOf(phone.services);
      const session = await phone.runtime.session.load();
      phone.workspace = session && (await phone.runtime.workspaceOf(session.user.id));
    },

    async signIn(person) {
      await phone.runtime.session.save({ ...person, user: person });
      phone.workspace = await phone.runtime.workspaceOf(person.id);
    },

    read: (query, ...args) => phone.workspace.db.read((db) => query(db, ...args)),
    form: (id) => phone.read(findForm, id),
    outbox: () => phone.read(listShownItems),
    unsent: () => phone.read(countUnsent),
    sync: () => phone.workspace.sync.syncOnce(),

    open: (id) => openDraft(phone.workspace, id),

    /** Starts a draft, answers its questions in order with `values`, and leaves it open. */
    async fillIn({ template, site, values = [], ...details }) {
      const draft = await phone.open(
        await startDraft(phone.workspace, { template, siteId: site.id }),
      );
      values.forEach((value, index) => draft.setAnswer(template.questions[index].id, { value }));
      await draft.setDetails(details);
      return draft;
    },

    /** Gives the form's id, once the first try at sending it is over. */
    async submit(fields) {
      const draft = await phone.fillIn(fields);
      await draft.submit();
      await phone.settle();
      return draft.id;
    },

    async photograph(draft, questionId) {
      const picked = phone.takePhoto();
      const photo = toNewPhoto(phone.workspace, picked);
      await draft.addPhoto(photo, questionId);
      return { id: photo.id, bytes: picked.bytes };
    },

    /** Resolves when the phone has nothing left to do but wait. */
    async settle() {
      do await setImmediate();
      while (phone.link.inFlight > 0);
    },

    /** Lets time pass on the phone's clock, a second at a time. */
    async pass(milliseconds) {
      await phone.settle();
      for (let passed = 0; passed < milliseconds; passed += SECOND) {
        phone.clock.advance(SECOND);
        await phone.settle();
      }
    },
  });
}

export async function signedInPhone(server, person) {
  const phone = createPhone(server);
  await phone.launch();
  await phone.signIn(person);
  await phone.sync();
  return phone;
}
