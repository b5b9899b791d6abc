import { countForms, fetchForms, fetchUrgentForms } from "../api/forms.js";
import { usePagedQuery, useRemoteQuery } from "./useQueries.js";

export const useSignOffQueue = (filters) =>
  usePagedQuery("queue", fetchForms, { ...filters, status: "submitted" });

export const useRecords = (filters) =>
  usePagedQuery("records", fetchForms, { ...filters, order: "newest" });

export const useRecordCount = (filters) =>
  useRemoteQuery(["recordCount", filters], (api) => countForms(api, filters)).data?.count;

export const useUrgentForms = () =>
  useRemoteQuery(["urgent"], fetchUrgentForms, { select: (found) => found.items });
