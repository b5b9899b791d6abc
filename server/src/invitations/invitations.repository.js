import { sql } from "../database/sql.js";

const INVITATIONS = sql`
  SELECT invitations.id, invitations.org_id AS "orgId", organisations.name AS "organisationName",
         invitations.email, invitations.name, invitations.role,
         invitations.created_at AS "createdAt"
  FROM invitations
  JOIN organisations ON organisations.id = invitations.org_id`;

export const findInvitation = (db, id) =>
  db.first(sql`${INVITATIONS} WHERE invitations.id = ${id}`);

export const listInvitationsFrom = (db, orgId) =>
  db.all(sql`${INVITATIONS} WHERE invitations.org_id = ${orgId} ORDER BY invitations.email`);

/** Someone who has joined an organisation cannot accept another's invitation. */
export async function listInvitationsFor(db, user) {
  if (user.orgId) return [];
  return db.all(sql`
    ${INVITATIONS} WHERE invitations.email = ${user.email} ORDER BY invitations.created_at DESC`);
}

export const saveInvitation = (db, orgId, { email, name, role }) =>
  db.first(sql`
    INSERT INTO invitations (org_id, email, name, role) VALUES (${orgId}, ${email}, ${name}, ${role})
    ON CONFLICT (email, org_id) DO UPDATE SET name = excluded.name, role = excluded.role
    RETURNING id`);

export const deleteInvitation = (db, orgId, id) =>
  db.first(sql`
    DELETE FROM invitations WHERE org_id = ${orgId} AND id = ${id}
    RETURNING org_id AS "orgId", name, role`);

export const findMemberByEmail = (db, orgId, email) =>
  db.first(sql`SELECT id FROM users WHERE org_id = ${orgId} AND email = ${email}`);
