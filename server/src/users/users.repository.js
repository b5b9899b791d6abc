import { sql } from "../database/sql.js";

export const USER_COLUMNS = sql`
  users.id, users.org_id AS "orgId", users.name, users.email, users.role, users.active,
  users.site_ids AS "siteIds"`;

export const findUser = (db, id) =>
  db.first(sql`SELECT ${USER_COLUMNS} FROM users WHERE id = ${id}`);

export const findMember = (db, orgId, id) =>
  db.first(sql`SELECT ${USER_COLUMNS} FROM users WHERE org_id = ${orgId} AND id = ${id}`);

export const listMembers = (db, orgId) =>
  db.all(sql`
    SELECT ${USER_COLUMNS} FROM users WHERE org_id = ${orgId} ORDER BY active DESC, lower(name)`);

export const listReviewers = (db, orgId) =>
  db.all(sql`
    SELECT ${USER_COLUMNS} FROM users
    WHERE org_id = ${orgId} AND active AND role IN ('supervisor', 'manager', 'admin')`);

/** People as every phone holds them, which is without their e-mail addresses. */
export const findColleagues = (db, ids) =>
  db.all(sql`
    SELECT id, name, role, active, site_ids AS "siteIds" FROM users WHERE id = ANY(${ids})`);

// The update changes nothing. It is there so that an existing row is returned too.
export const findOrCreateUser = (db, email) =>
  db.first(sql`
    INSERT INTO users (email) VALUES (${email})
    ON CONFLICT (email) DO UPDATE SET email = excluded.email
    RETURNING ${USER_COLUMNS}`);

/** Gives null when the user already belongs to an organisation. */
export const joinOrganisation = (db, id, { orgId, role, name }) =>
  db.first(sql`
    UPDATE users SET org_id = ${orgId}, role = ${role}, name = ${name}
    WHERE id = ${id} AND org_id IS NULL
    RETURNING ${USER_COLUMNS}`);

export const updateUser = (db, id, { name, role, active, siteIds }) =>
  db.first(sql`
    UPDATE users
    SET name = COALESCE(${name}, name),
        role = COALESCE(${role}, role),
        active = COALESCE(${active}, active),
        site_ids = COALESCE(${siteIds}, site_ids)
    WHERE id = ${id}
    RETURNING ${USER_COLUMNS}`);

export const findActiveAdmin = (db, orgId) =>
  db.first(sql`SELECT id FROM users WHERE org_id = ${orgId} AND role = 'admin' AND active LIMIT 1`);
