/** Turns one of core's label tables into the options of a choice. */
export const optionsOf = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

export const siteOptions = (sites) =>
  sites.map((site) => ({
    value: site.id,
    label: site.name,
    description: site.active ? site.address : "Closed",
  }));
