// Metro evaluates imports eagerly, and Expo Router evaluates a route when it is first opened.

const mockEvaluatedNames: string[] = []

jest.mock("vexflow/core", () => mockEvaluatedNames.push("vexflow"))
jest.mock("fast-xml-parser", () => mockEvaluatedNames.push("fast-xml-parser"))
jest.mock("@/assets/licences.generated.json", () => mockEvaluatedNames.push("licences"))
jest.mock("@/music/engraving/fonts/glyphs.generated.json", () => mockEvaluatedNames.push("glyphs"))

it("reaches the first screen without the engraver, the XML parser or the licence texts", () => {
  for (const route of ["+native-intent", "_layout", "(tabs)/_layout", "(tabs)/index"]) {
    jest.requireActual(`@/app/${route}`)
  }

  expect(mockEvaluatedNames).toEqual([])
})
