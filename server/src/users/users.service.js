import { Dependencies, Injectable } from "@nestjs/common";
import { conflict, deactivated, invalid, notFound } from "../common/errors.js";
import { Database } from "../database/database.js";
import { EVERYONE } from "../database/transaction.js";
import { listInvitationsFor } from "../invitations/invitations.repository.js";
import { findSites } from "../sites/sites.repository.js";
import {
  findActiveAdmin,
  findMember,
  findUser,
  joinOrganisation,
  listMembers,
  updateUser,
} from "./users.repository.js";

function saveMember(tx, id, changes) {
  tx.announce("user", id, [EVERYONE]);
  return updateUser(tx, id, changes);
}

@Injectable()
@Dependencies(Database)
export class UsersService {
  constructor(db) {
    this.db = db;
  }

  async account({ id }) {
    const user = await findUser(this.db, id);
    return { user, invitations: await listInvitationsFor(this.db, user) };
  }

  async list(admin) {
    return { items: await listMembers(this.db, admin.orgId) };
  }

  /** `name` serves for someone who has not given their own. */
  async join(tx, user, { orgId, role, name }) {
    const knownAs = user.name || name || user.email.split("@")[0];
    const member = await joinOrganisation(tx, user.id, { orgId, role, name: knownAs });
    if (!member) throw conflict("You already belong to an organisation.");
    tx.announce("user", user.id, [EVERYONE]);
    return member;
  }

  rename(user, name) {
    if (!user.active) throw deactivated();
    if (!user.orgId) return updateUser(this.db, user.id, { name });
    return this.db.write(user.orgId, (tx) => saveMember(tx, user.id, { name }));
  }

  chooseSites(user, siteIds) {
    return this.db.write(user.orgId, async (tx) => {
      const sites = await findSites(tx, user.orgId, siteIds);
      if (sites.length !== new Set(siteIds).size) {
        throw invalid({ siteIds: "Choose from your organisation's sites." });
      }
      return saveMember(tx, user.id, { siteIds: sites.map((site) => site.id) });
    });
  }

  change(admin, id, changes) {
    return this.db.write(admin.orgId, async (tx) => {
      // Two admins who demote each other at the same moment must not both succeed.
      await tx.lock(admin.orgId);
      if (!(await findMember(tx, admin.orgId, id))) throw notFound("person");
      const member = await saveMember(tx, id, changes);
      if (!(await findActiveAdmin(tx, admin.orgId))) {
        throw conflict("This is the last admin. Make someone else an admin first.");
      }
      return member;
    });
  }
}
