import { createWriteQueue } from "./writeQueue";

const createQueue = () => {
  const states: string[] = [];
  const values: string[] = [];
  const queue = createWriteQueue((state) => states.push(state));
  const createWrite = (value: string) => async () => values.push(value);
  return { ...queue, states, values, createWrite };
};

test("keeps only the latest of consecutive waiting writes with one key", async () => {
  const { enqueue, flush, values, createWrite } = createQueue();

  ["a", "ab", "abc"].forEach((note) => enqueue(createWrite(note), "note"));
  await flush();

  expect(values).toEqual(["a", "abc"]);
});

test("runs every write that has no key, in order", async () => {
  const { enqueue, flush, values, createWrite } = createQueue();

  ["pass", "fail", "na"].forEach((answer) => enqueue(createWrite(answer)));
  await flush();

  expect(values).toEqual(["pass", "fail", "na"]);
});

test("repeats a failed write before the writes behind it", async () => {
  const { enqueue, flush, states, values, createWrite } = createQueue();
  enqueue(jest.fn(createWrite("first")).mockRejectedValueOnce(new Error("Disk is full")));
  enqueue(createWrite("second"));
  await expect(flush()).rejects.toThrow("Disk is full");

  await flush();

  expect(values).toEqual(["first", "second"]);
  expect(states).toEqual(["saving", "failed", "saving", "saved"]);
});
