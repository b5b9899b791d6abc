import { sql } from "../database/sql.js";

const SITE_COLUMNS = sql`
  id, org_id AS "orgId", name, address, emergency_name AS "emergencyName",
  emergency_phone AS "emergencyPhone", regulator, active`;

export const findSite = (db, orgId, id) =>
  db.first(sql`SELECT ${SITE_COLUMNS} FROM sites WHERE org_id = ${orgId} AND id = ${id}`);

export const findSites = (db, orgId, ids) =>
  db.all(sql`SELECT ${SITE_COLUMNS} FROM sites WHERE org_id = ${orgId} AND id = ANY(${ids})`);

export const listSiteNames = (db, orgId) =>
  db.all(sql`SELECT id, name FROM sites WHERE org_id = ${orgId}`);

export const insertSite = (db, orgId, site) =>
  db.first(sql`
    INSERT INTO sites (org_id, name, address, emergency_name, emergency_phone, regulator)
    VALUES (${orgId}, ${site.name}, ${site.address}, ${site.emergencyName},
            ${site.emergencyPhone}, ${site.regulator})
    RETURNING ${SITE_COLUMNS}`);

export const updateSite = (db, site) =>
  db.run(sql`
    UPDATE sites
    SET name = ${site.name}, address = ${site.address}, emergency_name = ${site.emergencyName},
        emergency_phone = ${site.emergencyPhone}, regulator = ${site.regulator},
        active = ${site.active}
    WHERE id = ${site.id}`);
