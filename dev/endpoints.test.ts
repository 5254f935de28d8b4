import { getUrl, inferEndpoints } from "./endpoints";

test("derives another service's URL from the bundler's shifted address", () => {
  const endpoints = inferEndpoints("phone", "laptop.local:8181");

  expect(getUrl(endpoints, "auth")).toBe("http://laptop.local:9199");
});

test("rejects an address without a port", () => {
  expect(() => inferEndpoints("phone", "laptop.local")).toThrow('received "laptop.local"');
});
