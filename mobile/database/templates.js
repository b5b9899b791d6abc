import sql from "sql-template-tag";
import { json, recordOf } from "./json.js";

export const saveTemplateVersion = (db, template) =>
  db.run(sql`
    INSERT OR REPLACE INTO template_versions
    VALUES (${template.id}, ${template.version}, ${json(template)})`);

export async function saveTemplate(db, template) {
  const { questions, ...summary } = template;
  const listed = { ...summary, questionCount: questions.length };
  await db.run(sql`
    INSERT OR REPLACE INTO templates VALUES (${template.id}, ${template.status}, ${json(listed)})`);
  await saveTemplateVersion(db, template);
}

/** Without their questions, and the most recently published last. */
export async function listPublishedTemplates(db) {
  const rows = await db.all(
    sql`SELECT record FROM templates WHERE status = 'published' ORDER BY rowid`,
  );
  return rows.map(recordOf);
}

export async function findTemplateOf(db, { templateId, templateVersion }) {
  const row = await db.first(sql`
    SELECT record FROM template_versions
    WHERE template_id = ${templateId} AND version = ${templateVersion}`);
  return recordOf(row);
}
