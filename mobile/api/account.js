export const requestCode = (api, email) => api.post("/auth/code", { email });
export const verify = (api, credentials) => api.post("/auth/verify", credentials);
export const endSession = (api, refreshToken) => api.post("/auth/sign-out", { refreshToken });
export const setPassword = (api, body) => api.put("/auth/password", body);

export const fetchAccount = (api) => api.get("/me");
export const rename = (api, body) => api.patch("/me", body);
export const chooseSites = (api, body) => api.put("/me/sites", body);

export const createOrganisation = (api, details) => api.post("/organisations", details);
export const acceptInvitation = (api, id) => api.post(`/invitations/${id}/accept`);
