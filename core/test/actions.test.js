import { expect, test } from "vitest";
import { ACTION_STATUSES, isOverdue, mayMove } from "../actions.js";

const PEOPLE = {
  assignee: { id: "a", role: "worker" },
  assigner: { id: "b", role: "worker" },
  supervisor: { id: "c", role: "supervisor" },
  bystander: { id: "d", role: "worker" },
};

test.each([
  ["open", "2027-03-16", true],
  ["in_progress", "2027-03-16", true],
  ["open", "2027-03-17", false],
  ["done", "2027-03-16", false],
  ["verified", "2027-03-16", false],
])("on 17 March, an action that is %s and due %s has overdue = %s", (status, dueDate, overdue) => {
  expect(isOverdue({ status, dueDate }, "2027-03-17")).toBe(overdue);
});

test.each([
  ["assignee", "open", ["in_progress", "done"]],
  ["assignee", "in_progress", ["done"]],
  ["assignee", "done", []],
  ["assigner", "open", []],
  ["assigner", "done", ["open", "verified"]],
  ["supervisor", "done", ["open", "verified"]],
  ["supervisor", "verified", []],
  ["bystander", "done", []],
])("the %s may move an action from %s to %j", (person, status, allowed) => {
  const action = { assigneeId: "a", assignerId: "b", status, confidential: false };
  expect(Object.keys(ACTION_STATUSES).filter((to) => mayMove(PEOPLE[person], action, to))).toEqual(
    allowed,
  );
});
