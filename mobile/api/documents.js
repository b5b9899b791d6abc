export const publishDocument = (api, details) => api.post("/documents", details);
export const setReferences = (api, { id, regulationRefs }) =>
  api.patch(`/documents/${id}`, { regulationRefs });
export const retireDocument = (api, id) => api.post(`/documents/${id}/retire`);
export const searchRegulations = (api, q) => api.get("/regulations", { q });
