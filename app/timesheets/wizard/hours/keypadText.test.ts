import { applyKey, deleteLastKey } from "./keypadText";

test.each([
  ["8", "1", true, "1"],
  ["1", "0", false, "10"],
  ["0", "7", false, "7"],
  ["8", ".5", true, "8.5"],
  ["7.25", ".75", false, "7.75"],
  ["", ".25", false, "0.25"],
])("applyKey(%j, %j, isTextSelected: %s) returns %j", (text, key, isTextSelected, expected) => {
  expect(applyKey(text, key, isTextSelected)).toBe(expected);
});

test.each([
  ["12", true, ""],
  ["12", false, "1"],
  ["7.75", false, "7"],
  ["", false, ""],
])("deleteLastKey(%j, isTextSelected: %s) returns %j", (text, isTextSelected, expected) => {
  expect(deleteLastKey(text, isTextSelected)).toBe(expected);
});
