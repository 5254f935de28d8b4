import { addCalendarDays, getLocalDate, listCalendarDates, listWorkweekDates } from "./dates";

afterEach(() => jest.restoreAllMocks());

test.each([
  ["Los Angeles", 480, "2027-01-15"],
  ["Auckland", -780, "2027-01-16"],
])("getLocalDate returns the calendar date in %s", (_city, offsetMinutes, expectedDate) => {
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(offsetMinutes);

  expect(getLocalDate(Date.parse("2027-01-16T01:30:00Z"))).toBe(expectedDate);
});

test("addCalendarDays crosses a leap day", () => {
  expect(addCalendarDays("2028-02-28", 2)).toBe("2028-03-01");
});

test("listCalendarDates lists each date once across a daylight-saving change", () => {
  expect(listCalendarDates("2027-03-13", "2027-03-15")).toEqual(["2027-03-13", "2027-03-14", "2027-03-15"]);
});

test("listCalendarDates is empty for a reversed range", () => {
  expect(listCalendarDates("2027-03-15", "2027-03-13")).toEqual([]);
});

test.each([
  [0, "2027-01-10"],
  [1, "2027-01-04"],
])("a workweek with start day %i that contains Sunday 10 January starts on %s", (startDay, expectedDate) => {
  expect(listWorkweekDates("2027-01-10", startDay)[0]).toBe(expectedDate);
});
