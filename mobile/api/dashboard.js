export const fetchDashboard = (api, filters) => api.get("/dashboard", filters);
export const fetchSiteTotals = (api, siteId) => api.get(`/sites/${siteId}/totals`);
