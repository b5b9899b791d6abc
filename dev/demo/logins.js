export const PASSWORD = "hard-hat-on";

export const LOGINS = {
  worker: { email: "worker@handrail.test", name: "Wes Okoro", role: "worker" },
  supervisor: { email: "supervisor@handrail.test", name: "Sana Malik", role: "supervisor" },
  manager: { email: "manager@handrail.test", name: "Maggie Doyle", role: "manager" },
  admin: { email: "admin@handrail.test", name: "Arjun Mehta", role: "admin" },
};
