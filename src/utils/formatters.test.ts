import { getFormatters } from "./formatters";

const english = getFormatters("en");
const spanish = getFormatters("es");
const getLocalTime = (day: number, hour: number, minute = 0) =>
  new Date(2027, 0, day, hour, minute).getTime();
const normalizeSpaces = (text: string) => text.replace(/\s/g, " ");
const NOW = getLocalTime(11, 15);

describe("formatters", () => {
  test.each([
    [96.5, "96.5 h"],
    [8, "8 h"],
    [1234.25, "1,234.25 h"],
  ])("formats %d hours as %s", (hours, expectedText) => {
    expect(english.formatHours(hours)).toBe(expectedText);
  });

  test("formats a calendar date in English", () => {
    expect(english.formatDate("2027-01-15")).toBe("Fri, Jan 15");
  });

  test("formats a calendar date in Spanish", () => {
    expect(spanish.formatDate("2027-01-15", "weekday")).toBe("viernes");
  });

  test.each([
    ["2027-01-04", "2027-01-04", "Jan 4"],
    ["2027-01-04", "2027-01-10", "Jan 4 – 10"],
    ["2027-01-28", "2027-02-03", "Jan 28 – Feb 3"],
    ["2026-12-28", "2027-01-03", "Dec 28, 2026 – Jan 3, 2027"],
  ])("formats the range %s to %s as %s", (fromDate, toDate, expectedText) => {
    expect(english.formatDateRange(fromDate, toDate)).toBe(expectedText);
  });

  test("puts the day first in a Spanish range", () => {
    expect(spanish.formatDateRange("2027-01-04", "2027-01-10")).toBe("4 – 10 ene");
  });

  test("formats an instant in the given time zone", () => {
    const text = english.formatDateTime(Date.UTC(2027, 0, 16, 1, 30), "America/Los_Angeles");

    expect(normalizeSpaces(text)).toBe("Jan 15, 2027, 5:30 PM");
  });

  test.each([
    [getLocalTime(11, 6, 40), "Today 6:40 AM"],
    [getLocalTime(10, 23, 59), "Yesterday 11:59 PM"],
    [getLocalTime(8, 8, 12), "Fri 8:12 AM"],
    [getLocalTime(4, 8, 12), "Jan 4, 8:12 AM"],
  ])("formats the recent time %d as %s", (time, expectedText) => {
    expect(normalizeSpaces(english.formatRecentTime(time, NOW))).toBe(expectedText);
  });

  test.each([
    [getLocalTime(11, 16), "just now"],
    [getLocalTime(11, 14, 55), "5 min ago"],
    [getLocalTime(11, 1), "14 h ago"],
    [getLocalTime(10, 18), "yesterday"],
    [getLocalTime(8, 18), "3 days ago"],
  ])("formats the age of %d as %s", (time, expectedText) => {
    expect(english.formatAge(time, NOW)).toBe(expectedText);
  });

  test.each([
    [120, "1 KB"],
    [999_500, "1 MB"],
    [2_440_000, "2.4 MB"],
  ])("formats %d bytes as %s", (byteCount, expectedText) => {
    expect(english.formatByteSize(byteCount)).toBe(expectedText);
  });
});
