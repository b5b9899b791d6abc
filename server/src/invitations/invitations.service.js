import { ROLES } from "@handrail/core/accounts.js";
import { Dependencies, Injectable } from "@nestjs/common";
import { invalid, notFound } from "../common/errors.js";
import { Database } from "../database/database.js";
import { queueMail } from "../jobs/jobs.repository.js";
import { UsersService } from "../users/users.service.js";
import {
  deleteInvitation,
  findInvitation,
  findMemberByEmail,
  listInvitationsFrom,
  saveInvitation,
} from "./invitations.repository.js";

const invitationMail = (inviter, { email, organisationName, role }) => ({
  to: email,
  subject: `Join ${organisationName} on Handrail`,
  text: [
    `${inviter.name} has invited you to ${organisationName} on Handrail. Your role: ${ROLES[role]}.`,
    `Open the Handrail app, sign in as ${email}, and choose "Join ${organisationName}".`,
  ].join("\n\n"),
});

@Injectable()
@Dependencies(Database, UsersService)
export class InvitationsService {
  constructor(db, users) {
    this.db = db;
    this.users = users;
  }

  async list(admin) {
    return { items: await listInvitationsFrom(this.db, admin.orgId) };
  }

  invite(admin, details) {
    return this.db.write(admin.orgId, async (tx) => {
      if (await findMemberByEmail(tx, admin.orgId, details.email)) {
        throw invalid({ email: "This person is already in your organisation." });
      }
      const { id } = await saveInvitation(tx, admin.orgId, details);
      const invitation = await findInvitation(tx, id);
      await queueMail(tx, invitationMail(admin, invitation));
      return invitation;
    });
  }

  async withdraw(admin, id) {
    if (!(await deleteInvitation(this.db, admin.orgId, id))) throw notFound("invitation");
  }

  async accept(user, id) {
    const invitation = await findInvitation(this.db, id);
    if (invitation?.email !== user.email) throw notFound("invitation");
    return this.db.write(invitation.orgId, async (tx) => {
      const membership = await deleteInvitation(tx, invitation.orgId, id);
      if (!membership) throw notFound("invitation");
      return this.users.join(tx, user, membership);
    });
  }
}
