import { createOrganisation } from "./people.js";
import { buildForm, PASSING, publishReportTemplate, publishTemplate, submit } from "./records.js";

/** An organisation with one person in each role, an inspection template and an incident template. */
export async function createWorkplace(server, details) {
  const organisation = await createOrganisation(server, details);
  const { site, admin } = organisation;
  const worker = await organisation.add("worker");
  const supervisor = await organisation.add("supervisor");
  const manager = await organisation.add("manager");
  const template = await publishTemplate(organisation);
  const incidentTemplate = await publishReportTemplate(organisation);

  return {
    organisation,
    site,
    admin,
    worker,
    supervisor,
    manager,
    template,
    incidentTemplate,
    /** An inspection that has not been sent yet. */
    inspection: (fields) => buildForm({ template, site, values: PASSING, ...fields }),
    inspect: ({ by = worker, ...fields } = {}) =>
      submit(by, { template, site, values: PASSING, ...fields }),
    report: ({ by = worker, ...fields } = {}) =>
      submit(by, { template: incidentTemplate, site, ...fields }),
  };
}
