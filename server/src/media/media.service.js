import { hasRole, maySeeAction, maySeeForm } from "@handrail/core/permissions.js";
import { Dependencies, Injectable } from "@nestjs/common";
import { findAction } from "../actions/actions.repository.js";
import { announceAction } from "../actions/history.js";
import { notFound, Refusal } from "../common/errors.js";
import { Database } from "../database/database.js";
import { findDocument } from "../documents/documents.repository.js";
import { findFormAccess } from "../forms/forms.repository.js";
import { announceForm } from "../forms/sharedForms.js";
import { enforce, PHOTO, widestRuleFor } from "./fileRules.js";
import { findMediaByKey, listUses, saveMedia } from "./media.repository.js";
import { StorageService } from "./storage.service.js";

async function maySeeUse(db, user, { entity, entityId }) {
  if (entity === "form") {
    const form = await findFormAccess(db, user.orgId, entityId);
    return form !== null && maySeeForm(user, form);
  }
  if (entity === "action") {
    const action = await findAction(db, user.orgId, entityId);
    return action !== null && maySeeAction(user, action);
  }
  if (entity === "document") {
    const document = await findDocument(db, user.orgId, entityId);
    return document !== null && (document.status === "active" || hasRole(user, "manager"));
  }
  return false;
}

async function maySeeMedia(db, user, media) {
  if (media.uploaderId === user.id) return true;
  for (const use of await listUses(db, media)) {
    if (await maySeeUse(db, user, use)) return true;
  }
  return false;
}

/** A record's photos say whether they have arrived, so the record changes when one does. */
async function announceUses(tx, user, uses) {
  for (const { entity, entityId } of uses) {
    if (entity === "draft") tx.announce("form", entityId, [user.id]);
    if (entity === "form") announceForm(tx, { id: entityId, authorId: user.id });
    if (entity === "action") announceAction(tx, await findAction(tx, user.orgId, entityId));
  }
}

async function recordUpload(tx, user, upload) {
  const { key, uses } = await saveMedia(tx, upload);
  const isPhoto = uses.some((use) => use.entity !== "document");
  enforce(isPhoto ? PHOTO : widestRuleFor(user), upload);
  await announceUses(tx, user, uses);
  return key;
}

@Injectable()
@Dependencies(Database, StorageService)
export class MediaService {
  constructor(db, storage) {
    this.db = db;
    this.storage = storage;
  }

  async receive(user, id, stream) {
    const upload = { id, uploaderId: user.id, ...(await this.storage.store(stream)) };
    try {
      const remoteKey = await this.db.write(user.orgId, (tx) => recordUpload(tx, user, upload));
      const isRepeat = remoteKey !== upload.key;
      if (isRepeat) await this.storage.remove(upload.key);
      return { remoteKey };
    } catch (error) {
      // After any other error the commit may yet have gone through, so the file has to stay.
      if (error instanceof Refusal) await this.storage.remove(upload.key);
      throw error;
    }
  }

  /** The phone has lost a photo's file, so nobody should wait for it any longer. */
  async markLost(tx, user, id) {
    const { uses } = await saveMedia(tx, { id, uploaderId: user.id, key: null, contentType: null });
    await announceUses(tx, user, uses);
  }

  async read(user, key) {
    const media = await findMediaByKey(this.db, key);
    if (!media || !(await maySeeMedia(this.db, user, media))) throw notFound("file");
    return { contentType: media.contentType, ...(await this.storage.read(key)) };
  }
}
