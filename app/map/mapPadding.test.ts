import { getMapPaddings } from "./mapPadding";

const PHONE_LAYOUT = {
  windowHeight: 844,
  topInset: 47,
  tabBarInset: 114,
  sheetHeight: 400,
  isWideLayout: false,
  isConnected: true,
};

test("keeps a selected pin between the top controls and the tag sheet", () => {
  expect(getMapPaddings(PHONE_LAYOUT).selection).toMatchObject({ top: 167, bottom: 400 });
});

test("leaves 80 points of map on an offline phone in landscape", () => {
  const layout = { ...PHONE_LAYOUT, windowHeight: 320, topInset: 0, tabBarInset: 92, isConnected: false };

  expect(getMapPaddings(layout).overview).toMatchObject({ top: 139, bottom: 100 });
});
