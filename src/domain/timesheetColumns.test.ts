import {
  buildColumn,
  buildContent,
  buildCostCode,
  buildExtra,
  buildJob,
  buildLaborLine,
  buildTask,
} from "@/tests/support/builders";

import {
  addColumn,
  changeJob,
  createColumn,
  createLaborLine,
  linkTask,
  removeColumn,
} from "./timesheetColumns";

const SECOND_TASK = buildTask({ id: "task-2", poNumber: "PO-4480", workOrder: "WO-88240" });
const TWO_HOURS = { regular: 2, overtime: 0, doubleTime: 0 };

const buildLinkedContent = () =>
  linkTask(buildContent({ crewCount: 1, extras: [buildExtra()] }), buildTask());

const addTwoHourColumn = (content: ReturnType<typeof buildContent>, task: typeof SECOND_TASK | null) => {
  const column = createColumn("column-2", buildCostCode(), task);
  return {
    ...addColumn(content, column),
    laborLines: [...content.laborLines, createLaborLine("employee-1", column, TWO_HOURS)],
  };
};

describe("linkTask", () => {
  test("copies the orders onto the sheet, its lines and its extras", () => {
    const orders = { poNumber: "PO-4471", workOrder: "WO-88213" };

    expect(buildLinkedContent()).toMatchObject({
      taskId: "task-1",
      ...orders,
      laborLines: [{ fromTaskId: "task-1", ...orders }],
      extras: [orders],
    });
  });

  test("clears the orders on unlinking and keeps the hours", () => {
    expect(linkTask(buildLinkedContent(), null)).toMatchObject({
      taskId: null,
      poNumber: null,
      laborLines: [{ fromTaskId: null, poNumber: null, workOrder: null, regular: 8 }],
      extras: [{ poNumber: null }],
    });
  });

  test("leaves a second task's lines unchanged on unlinking", () => {
    const content = linkTask(addTwoHourColumn(buildLinkedContent(), SECOND_TASK), null);

    expect(content.laborLines.map((line) => line.poNumber)).toEqual([null, "PO-4480"]);
  });

  test("merges an unlinked column into the same cost code's column without a task", () => {
    const content = linkTask(addTwoHourColumn(buildLinkedContent(), null), null);

    expect(content).toMatchObject({
      columns: [{ id: "column-1" }],
      laborLines: [{ columnId: "column-1", regular: 10 }],
    });
  });
});

describe("addColumn", () => {
  test("ignores a column with the same cost code and task", () => {
    expect(addColumn(buildContent(), buildColumn({ id: "column-2" })).columns).toHaveLength(1);
  });
});

describe("removeColumn", () => {
  test("removes the column's lines and extras", () => {
    const content = removeColumn(addTwoHourColumn(buildLinkedContent(), SECOND_TASK), "column-1");

    expect(content).toMatchObject({ laborLines: [{ columnId: "column-2" }], extras: [] });
  });
});

describe("changeJob", () => {
  const job = buildJob({ id: "job-2" });

  test("moves hours to the new job's cost code with the same code and drops the task", () => {
    const content = changeJob(buildLinkedContent(), job, [buildCostCode({ id: "code-3", jobId: "job-2" })]);

    expect(content).toMatchObject({
      jobId: "job-2",
      taskId: null,
      laborLines: [{ costCodeId: "code-3", poNumber: null, regular: 8 }],
    });
  });

  test("removes a column whose code the new job lacks", () => {
    const content = changeJob(buildContent({ laborLines: [buildLaborLine()] }), job, [
      buildCostCode({ code: "09-900" }),
    ]);

    expect(content).toMatchObject({ columns: [], laborLines: [] });
  });
});
