import { hasRole, maySeeAction, maySeeForm } from "@handrail/core/permissions.js";
import { Dependencies, Injectable } from "@nestjs/common";
import { fileTypeFromBuffer } from "file-type";
import { findAction } from "../actions/actions.repository.js";
import { announceAction } from "../actions/history.js";
import { invalid, notFound } from "../common/errors.js";
import { Database } from "../database/database.js";
import { findDocument } from "../documents/documents.repository.js";
import { findFormAccess } from "../forms/forms.repository.js";
import { announceForm } from "../forms/sharedForms.js";
import { enforce, PHOTO, widestRuleFor } from "./fileRules.js";
import { findMediaByKey, listUses, saveMedia } from "./media.repository.js";
import { removeFile } from "./storage.js";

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

/** A record's photos say whether they have arrived, so the record changes when one does. */
async function announceUses(tx, user, uses) {
  for (const { entity, entityId } of uses) {
    await tx.lock(entityId);
    if (entity === "draft") tx.announce("form", entityId, [user.id]);
    if (entity === "form") announceForm(tx, { id: entityId, authorId: user.id });
    if (entity === "action") announceAction(tx, await findAction(tx, user.orgId, entityId));
  }
}

@Injectable()
@Dependencies(Database)
export class MediaService {
  constructor(db) {
    this.db = db;
  }

  /** Takes a file that is already on disk, and removes it again if it is refused or a repeat. */
  async receive(user, id, file) {
    if (!file) throw invalid({ file: "Attach the file." });
    const contentType = (await fileTypeFromBuffer(file.head))?.mime;
    const upload = { id, uploaderId: user.id, key: file.key, contentType, size: file.size };

    const remoteKey = await this.db.write(user.orgId, async (tx) => {
      // A failed commit may yet have gone through, so the file is only removed before that point.
      try {
        return await this.record(tx, user, upload);
      } catch (error) {
        await removeFile(file);
        throw error;
      }
    });
    if (remoteKey !== file.key) await removeFile(file);
    return { remoteKey };
  }

  async record(tx, user, upload) {
    const uses = await listUses(tx, upload);
    const isPhoto = uses.some((use) => use.entity !== "document");
    enforce(isPhoto ? PHOTO : widestRuleFor(user), upload);
    await announceUses(tx, user, uses);
    return saveMedia(tx, upload);
  }

  /** The phone has lost a photo's file, so nobody should wait for it any longer. */
  async markLost(tx, user, id) {
    const lost = { id, uploaderId: user.id, key: null, contentType: null };
    await announceUses(tx, user, await listUses(tx, lost));
    await saveMedia(tx, lost);
  }

  async find(user, key) {
    const media = await findMediaByKey(this.db, key);
    if (!media) throw notFound("file");
    if (media.uploaderId === user.id) return media;
    for (const use of await listUses(this.db, media)) {
      if (await maySeeUse(this.db, user, use)) return media;
    }
    throw notFound("file");
  }
}
