export const fetchUsers = (api) => api.get("/users");
export const changeUser = (api, { id, ...changes }) => api.patch(`/users/${id}`, changes);

export const fetchInvitations = (api) => api.get("/invitations");
export const invite = (api, details) => api.post("/invitations", details);
export const withdrawInvitation = (api, id) => api.delete(`/invitations/${id}`);

export const saveSite = (api, { id, ...details }) =>
  id ? api.patch(`/sites/${id}`, details) : api.post("/sites", details);
