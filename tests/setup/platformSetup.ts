import { configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
// The real sheet needs native layout and node handles.
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));

setUpTests();
// Screen tests run real SQL and load modules lazily, which exceeds the default of one second on two cores.
configure({ asyncUtilTimeout: 15_000 });
