import { type ExtraFields, extraFormSchema } from "./timesheetForms";

const parseFields = (fields: Partial<ExtraFields>) =>
  extraFormSchema.safeParse({
    id: "extra-1",
    kind: "material",
    columnId: "column-1",
    description: "Netting",
    quantity: "1",
    unit: "ea",
    ...fields,
  });

describe("extraFormSchema", () => {
  test.each([
    ["2.5", 2.5],
    ["2,5", 2.5],
    [" 1200 ", 1200],
  ])("parses the quantity %j as %d", (quantity, expected) => {
    expect(parseFields({ quantity }).data?.quantity).toBe(expected);
  });

  test.each(["", "0", "-2", "1e3", "1,200", "1000001"])("rejects the quantity %j", (quantity) => {
    expect(parseFields({ quantity }).error?.issues).toMatchObject([
      { path: ["quantity"], message: "extraQuantityInvalid" },
    ]);
  });

  test("rejects a material with a blank description", () => {
    expect(parseFields({ description: "  " }).error?.issues).toMatchObject([
      { path: ["description"], message: "extraDescriptionRequired" },
    ]);
  });
});
