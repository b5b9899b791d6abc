import { randomUUID } from "node:crypto";
import { Dependencies, Injectable } from "@nestjs/common";
import { Database } from "../database/database.js";
import { EVERYONE } from "../database/transaction.js";
import { SitesService } from "../sites/sites.service.js";
import { TemplatesService } from "../templates/templates.service.js";
import { UsersService } from "../users/users.service.js";
import { insertOrganisation } from "./organisations.repository.js";

@Injectable()
@Dependencies(Database, UsersService, SitesService, TemplatesService)
export class OrganisationsService {
  constructor(db, users, sites, templates) {
    this.db = db;
    this.users = users;
    this.sites = sites;
    this.templates = templates;
  }

  create(founder, details) {
    const orgId = randomUUID();
    return this.db.write(orgId, async (tx) => {
      const organisation = await insertOrganisation(tx, { id: orgId, ...details });
      tx.announce("organisation", orgId, [EVERYONE]);
      const user = await this.users.join(tx, founder, { orgId, role: "admin" });
      const site = await this.sites.add(tx, orgId, details.site);
      await this.templates.addStarters(tx, orgId);
      return { organisation, site, user };
    });
  }
}
