import "react-native-gesture-handler/jestSetup"
import { TextDecoder } from "node:util"

// expo-router's test library installs Reanimated's mock, which lacks useReducedMotion.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"))

jest.mock("@lodev09/react-native-true-sheet", () =>
  jest.requireActual("@lodev09/react-native-true-sheet/mock")
)

jest.mock("@lodev09/react-native-true-sheet/reanimated", () => ({
  ...jest.requireActual("@lodev09/react-native-true-sheet/reanimated/mock"),
  ReanimatedTrueSheet: jest.requireActual("./fake-sheet").FakeSheet,
}))

// Jest performs no layout, so Legend List would never learn how many rows fit.
jest.mock("@legendapp/list/react-native", () => ({
  LegendList: jest.requireActual("react-native").FlatList,
}))

// Only Metro compiles global.css, so every theme variable resolves to one colour here.
jest.mock("uniwind", () => ({
  ...jest.requireActual("uniwind"),
  useCSSVariable: (names: string | string[]) =>
    Array.isArray(names) ? names.map(() => "#000000") : "#000000",
}))

// Where Buffer exists, which it does not on a phone, @exodus/bytes takes the global TextDecoder
// for Node's. Expo replaces that with one that decodes only UTF-8.
Object.assign(globalThis, { TextDecoder })
