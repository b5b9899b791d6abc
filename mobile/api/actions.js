export const fetchActions = (api, filters) => api.get("/actions", filters);
export const countActions = (api, filters) => api.get("/actions/count", filters);
export const fetchAction = (api, id) => api.get(`/actions/${id}`);
export const decideOnAction = (api, id, move) => api.post(`/actions/${id}/events`, move);
export const reassignAction = (api, id, assignment) => api.patch(`/actions/${id}`, assignment);
