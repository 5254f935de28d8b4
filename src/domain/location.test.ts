import { getDistanceM, isFixFresh, listLocationWarnings } from "./location";

const TAG_POSITION = { lat: 37.94, lng: -122.39 };

test("getDistanceM measures across the antimeridian", () => {
  expect(getDistanceM({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 })).toBeCloseTo(111.2, 1);
});

test.each([
  [120_000, true],
  [120_001, false],
  [20 * 60_000, false],
])("isFixFresh at an age of %i ms is %s", (ageMs, expected) => {
  expect(isFixFresh({ capturedAt: 0 }, ageMs)).toBe(expected);
});

test.each([
  ["an accuracy of 50 m", { accuracyM: 50 }, []],
  ["an accuracy above 50 m", { accuracyM: 50.2 }, [{ kind: "lowAccuracy", accuracyM: 51 }]],
  ["an unknown accuracy", { accuracyM: null }, [{ kind: "unknownAccuracy" }]],
  ["a manual pin", { accuracyM: null, locationSource: "manual" as const }, []],
  ["a fix far from the tag", { lat: 37.942 }, [{ kind: "farFromTag", distanceM: 222 }]],
])("lists the warnings for %s", (_, fields, expected) => {
  const location = { ...TAG_POSITION, accuracyM: 5, locationSource: "gps" as const, ...fields };

  expect(listLocationWarnings(location, TAG_POSITION)).toEqual(expected);
});
