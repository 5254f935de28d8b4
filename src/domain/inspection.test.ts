import { buildInspection, buildInspectionItem } from "@/tests/support/scaffoldBuilders";

import { type Answer, getInspectionResult, inspectionSchema } from "./inspection";

// "語" takes three UTF-8 bytes, the most that one UTF-16 unit can take.
const createText = (length: number) => "語".repeat(length);
const createId = (length: number) => "x".repeat(length);

const buildLargestInspection = () => {
  const item = buildInspectionItem({
    itemId: createId(128),
    section: createText(60),
    text: createText(120),
    hint: createText(200),
    note: createText(1000),
    photoIds: Array(5).fill(createId(40)),
  });
  const signature = {
    signerRole: "second" as const,
    signerId: createId(128),
    signerName: createText(120),
    imageRef: createText(2048),
    signedAt: 1,
  };
  return buildInspection({
    items: Array(200).fill(item),
    clearedFailureIds: Array(200).fill(createId(128)),
    signatures: [signature, signature],
    size: createText(120),
    description: createText(300),
    actionTaken: createText(1000),
    furtherAction: createText(1000),
  });
};

test.each<[Answer[], string]>([
  [["pass", "na"], "pass"],
  [["na", "na"], "pass"],
  [["pass", "fail", "na"], "fail"],
])("the result of %j is %s", (answers, expected) => {
  expect(getInspectionResult(answers.map((answer) => ({ answer })))).toBe(expected);
});

test("the largest valid inspection fits in 1 MiB", () => {
  const inspection = inspectionSchema.parse(buildLargestInspection());

  // JSON's quotes and separators outweigh Firestore's one byte of overhead for each string.
  expect(Buffer.byteLength(JSON.stringify(inspection))).toBeLessThan(1024 * 1024);
});

test.each([
  ["no items", { items: [] }],
  ["201 items", { items: Array(201).fill(buildInspectionItem()) }],
  ["a 1,001-character note", { items: [buildInspectionItem({ note: createText(1001) })] }],
  ["six photos on an item", { items: [buildInspectionItem({ photoIds: Array(6).fill("photo") })] }],
  ["no signature", { signatures: [] }],
  ["a latitude of 91", { lat: 91 }],
])("the schema rejects %s", (_, fields) => {
  expect(inspectionSchema.safeParse(buildInspection(fields)).success).toBe(false);
});
