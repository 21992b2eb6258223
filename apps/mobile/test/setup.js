require("react-native-gesture-handler/jestSetup");

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

// expo-router's testing library installs this mock, which lacks some of Reanimated's exports.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => true,
  isSharedValue: (value) => typeof value?.get === "function",
}));

// A sheet needs layout events to open, so the mock renders its content in place.
jest.mock("@gorhom/bottom-sheet", () => ({
  ...require("@gorhom/bottom-sheet/mock"),
  createBottomSheetScrollableComponent: () => require("react-native").ScrollView,
  SCROLLABLE_TYPE: {},
  useBottomSheetScrollableCreator: () => (props) =>
    require("react").createElement(require("react-native").ScrollView, props),
}));
