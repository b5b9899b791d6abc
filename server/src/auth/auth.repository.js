import { sql } from "../database/sql.js";
import { USER_COLUMNS } from "../users/users.repository.js";

export const saveCode = (db, { email, codeHash, expiresAt }) =>
  db.run(sql`
    INSERT INTO sign_in_codes (email, code_hash, expires_at)
    VALUES (${email}, ${codeHash}, ${expiresAt})
    ON CONFLICT (email) DO UPDATE
    SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, tries = 0`);

/** Counts a try before it is judged, so that parallel guesses cannot exceed the limit. */
export const spendCodeTry = (db, { email, now, mostTries }) =>
  db.first(sql`
    UPDATE sign_in_codes SET tries = tries + 1
    WHERE email = ${email} AND expires_at > ${now} AND tries < ${mostTries}
    RETURNING code_hash AS "codeHash"`);

export const consumeCode = (db, { email, codeHash }) =>
  db.first(sql`
    DELETE FROM sign_in_codes WHERE email = ${email} AND code_hash = ${codeHash} RETURNING email`);

export async function findPasswordHash(db, email) {
  const row = await db.first(sql`SELECT password_hash AS hash FROM users WHERE email = ${email}`);
  return row?.hash ?? null;
}

export const savePasswordHash = (db, userId, passwordHash) =>
  db.run(sql`UPDATE users SET password_hash = ${passwordHash} WHERE id = ${userId}`);

export const insertSession = (db, session) =>
  db.run(sql`
    INSERT INTO sessions (refresh_hash, access_hash, user_id, access_expires_at, refresh_expires_at)
    VALUES (${session.refreshHash}, ${session.accessHash}, ${session.userId},
            ${session.accessExpiresAt}, ${session.refreshExpiresAt})`);

export const renewSession = (db, session, now) =>
  db.first(sql`
    UPDATE sessions
    SET access_hash = ${session.accessHash},
        access_expires_at = ${session.accessExpiresAt},
        refresh_expires_at = ${session.refreshExpiresAt}
    WHERE refresh_hash = ${session.refreshHash} AND refresh_expires_at > ${now}
    RETURNING user_id`);

export const findSessionUser = (db, accessHash, now) =>
  db.first(sql`
    SELECT ${USER_COLUMNS}, organisations.time_zone AS "timeZone",
           sessions.refresh_hash AS "sessionKey"
    FROM sessions
    JOIN users ON users.id = sessions.user_id
    LEFT JOIN organisations ON organisations.id = users.org_id
    WHERE sessions.access_hash = ${accessHash} AND sessions.access_expires_at > ${now}`);

export const deleteSession = (db, refreshHash) =>
  db.run(sql`DELETE FROM sessions WHERE refresh_hash = ${refreshHash}`);

export const deleteOtherSessions = (db, user) =>
  db.run(
    sql`DELETE FROM sessions WHERE user_id = ${user.id} AND refresh_hash <> ${user.sessionKey}`,
  );

export async function deleteExpiredSignIns(db, now) {
  await db.run(sql`DELETE FROM sign_in_codes WHERE expires_at < ${now}`);
  await db.run(sql`DELETE FROM sessions WHERE refresh_expires_at < ${now}`);
}
