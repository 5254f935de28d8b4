import fc from "fast-check";

import { encodeSignature, isSignaturePath } from "./signaturePath";

const buildStroke = (...points: [number, number][]) => points.map(([x, y]) => ({ x, y }));

const getPath = (strokes: { x: number; y: number }[][]) => {
  const encoding = encodeSignature(strokes);
  if (!encoding.success) throw new Error(`Expected a path, got the refusal "${encoding.reason}"`);
  return encoding.path;
};

describe("encodeSignature", () => {
  test("refuses an empty pad", () => {
    expect(encodeSignature([])).toEqual({ success: false, reason: "empty" });
  });

  test.each([
    ["one dot", [buildStroke([50, 50])]],
    ["two distant dots", [buildStroke([10, 10]), buildStroke([200, 90])]],
    ["a tap that jitters", [Array.from({ length: 40 }, (_, index) => ({ x: 50 + (index % 2) * 3, y: 50 }))]],
  ])("refuses %s", (_name, strokes) => {
    expect(encodeSignature(strokes)).toEqual({ success: false, reason: "tooShort" });
  });

  test("centers the strokes in the box and keeps their aspect ratio", () => {
    expect(getPath([buildStroke([1000, 1000], [1050, 1100], [1100, 1000])])).toBe("M96 6L150 114L204 6");
  });

  test("drops collinear points from a horizontal line", () => {
    expect(getPath([buildStroke([0, 40], [50, 40], [100, 40])])).toBe("M6 60L294 60");
  });

  test("keeps a dot beside a stroke", () => {
    expect(getPath([buildStroke([0, 40], [100, 40]), buildStroke([50, 40])])).toBe(
      "M6 60L294 60M150 60L150 60",
    );
  });

  test("ignores a point that is not finite", () => {
    expect(getPath([buildStroke([0, 40], [NaN, 3], [100, 40])])).toBe("M6 60L294 60");
  });

  test("simplifies a 5,000-point stroke without truncating its end", () => {
    const stroke = Array.from({ length: 5001 }, (_, index) => ({
      x: index / 5,
      y: 100 * Math.sin((index * Math.PI) / 50),
    }));

    const path = getPath([stroke]);

    expect(path.length).toBeLessThanOrEqual(2048);
    expect(path).toMatch(/^M6 60L.*L294 60$/);
  });

  test("refuses more strokes than fit instead of dropping some", () => {
    const strokes = Array.from({ length: 300 }, (_, index) => buildStroke([index, 0], [index, 100]));

    expect(encodeSignature(strokes)).toEqual({ success: false, reason: "tooManyStrokes" });
  });

  test("keeps every stroke inside the box in a valid path", () => {
    const coordinate = fc.integer({ min: -50, max: 900 });
    const stroke = fc.array(fc.record({ x: coordinate, y: coordinate }), {
      minLength: 1,
      maxLength: 60,
      size: "max",
    });
    const property = fc.property(fc.array(stroke, { maxLength: 20 }), (strokes) => {
      const path = getPath([buildStroke([0, 0], [80, 0]), ...strokes]);
      const points = path
        .slice(1)
        .split(/[ML]/)
        .map((point) => point.split(" ").map(Number));

      expect(isSignaturePath(path)).toBe(true);
      expect(path.match(/M/g)).toHaveLength(strokes.length + 1);
      expect(points.filter(([x, y]) => x! > 300 || y! > 120)).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 50 });
  });
});

describe("isSignaturePath", () => {
  test.each([
    "",
    "M",
    "L1 2",
    "M1 2L3",
    'M1 2"/><b>',
    "M1 2C3 4 5 6 7 8",
    "M1 2\n",
    `M1 2${"L10 20".repeat(400)}`,
  ])("rejects invalid path %#", (path) => {
    expect(isSignaturePath(path)).toBe(false);
  });
});
