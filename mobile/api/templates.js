export const fetchTemplates = (api) => api.get("/templates");
export const fetchTemplate = (api, id) => api.get(`/templates/${id}`);
export const saveTemplate = (api, id, details) => api.put(`/templates/${id}`, details);
export const publishTemplate = (api, id) => api.post(`/templates/${id}/publish`);
export const retireTemplate = (api, id) => api.post(`/templates/${id}/retire`);
