export const fetchForms = (api, filters) => api.get("/forms", filters);
export const countForms = (api, filters) => api.get("/forms/count", filters);
export const fetchUrgentForms = (api) => api.get("/forms/urgent");
export const fetchForm = (api, id) => api.get(`/forms/${id}`);
export const fetchPastSubmission = (api, id, revision) =>
  api.get(`/forms/${id}/submissions/${revision}`);

export const decideOnForm = (api, id, decision) => api.post(`/forms/${id}/signoff`, decision);
export const acknowledgeForm = (api, id) => api.post(`/forms/${id}/acknowledge`);
export const closeCase = (api, id, closing) => api.post(`/forms/${id}/close`, closing);

export function exportPath(filters) {
  const given = Object.entries(filters).filter(([, value]) => value);
  return `/forms/export?${new URLSearchParams(Object.fromEntries(given))}`;
}
