import { Dependencies, Injectable } from "@nestjs/common";
import { invalid, notFound } from "../common/errors.js";
import { Database } from "../database/database.js";
import { EVERYONE } from "../database/transaction.js";
import { findUpload, recordUses } from "../media/media.repository.js";
import { findDocument, saveDocument, updateDocument } from "./documents.repository.js";

@Injectable()
@Dependencies(Database)
export class DocumentsService {
  constructor(db) {
    this.db = db;
  }

  /** The file has gone up first, through POST /media, under the document's id. */
  publish({ id: uploaderId, orgId }, details) {
    const { id } = details;
    return this.db.write(orgId, async (tx) => {
      const upload = await findUpload(tx, { id, uploaderId });
      if (!upload) throw invalid({ id: "Upload the document's file first." });
      const saved = await saveDocument(tx, { ...details, orgId, fileKey: upload.key });
      if (!saved) throw notFound("document");
      await recordUses(tx, [upload], { uploaderId, entity: "document", id });
      tx.announce("document", id, [EVERYONE]);
      return findDocument(tx, orgId, id);
    });
  }

  change({ orgId }, id, changes) {
    return this.db.write(orgId, async (tx) => {
      if (!(await updateDocument(tx, { orgId, id, ...changes }))) throw notFound("document");
      tx.announce("document", id, [EVERYONE]);
      return findDocument(tx, orgId, id);
    });
  }
}
