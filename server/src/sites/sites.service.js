import { comparable } from "@handrail/core/text.js";
import { Dependencies, Injectable } from "@nestjs/common";
import { CasesService } from "../cases/cases.service.js";
import { invalid, notFound } from "../common/errors.js";
import { Database } from "../database/database.js";
import { EVERYONE } from "../database/transaction.js";
import { findSite, insertSite, listSiteNames, updateSite } from "./sites.repository.js";

async function refuseTakenName(tx, orgId, { id, name }) {
  const sites = await listSiteNames(tx, orgId);
  if (sites.some((other) => other.id !== id && comparable(other.name) === comparable(name))) {
    throw invalid({ name: "Another site already has this name." });
  }
}

@Injectable()
@Dependencies(Database, CasesService)
export class SitesService {
  constructor(db, cases) {
    this.db = db;
    this.cases = cases;
  }

  create(admin, details) {
    return this.db.write(admin.orgId, (tx) => this.add(tx, admin.orgId, details));
  }

  async add(tx, orgId, details) {
    await tx.lock(orgId);
    await refuseTakenName(tx, orgId, details);
    const site = await insertSite(tx, orgId, details);
    tx.announce("site", site.id, [EVERYONE]);
    return site;
  }

  change(admin, id, changes) {
    return this.db.write(admin.orgId, async (tx) => {
      await tx.lock(admin.orgId);
      const before = await findSite(tx, admin.orgId, id);
      if (!before) throw notFound("site");

      const site = { ...before, ...changes };
      await refuseTakenName(tx, admin.orgId, site);
      await updateSite(tx, site);
      if (site.regulator !== before.regulator) await this.cases.changeRegulator(tx, admin, site);
      tx.announce("site", id, [EVERYONE]);
      return site;
    });
  }
}
