import { getDocumentAsync } from "expo-document-picker"

import { createNativeIncomingFiles } from "../incoming-files"

const CONTENT_URI = "content://com.example.chat/item/8f2c"
const INBOX_URL = "file:///private/app/Documents/Inbox/Air%20in%20G.mxl"
const SHARE_URL = "sordino://expo-sharing/abc"

const mockSizesByUri = new Map<string, number>()
let mockSharedUris: string[] = []

jest.mock("expo-asset", () => ({}))
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }))
jest.mock("expo-linking", () => ({ clearInitialURL: jest.fn() }))
jest.mock("expo-sharing", () => ({
  getSharedPayloads: () => mockSharedUris.map((value) => ({ value, shareType: "text" })),
  clearSharedPayloads: () => (mockSharedUris = []),
}))
jest.mock("expo-file-system", () => ({
  Paths: { document: { parentDirectory: { uri: "file:///app/" } } },
  File: jest.fn((uri: string) => ({
    name: decodeURIComponent(uri.split("/").at(-1)!),
    size: mockSizesByUri.get(uri),
    exists: mockSizesByUri.has(uri),
    bytes: async () => Uint8Array.of(1, 2, 3),
    delete: () => mockSizesByUri.delete(uri),
  })),
}))
jest.mock("../../../../modules/content-metadata", () => ({
  contentMetadataModule: {
    getDisplayName: async (uri: string) => (uri.startsWith("content:") ? "Duet.mxl" : null),
  },
}))

const { pickFiles, receiveFiles } = createNativeIncomingFiles()

beforeEach(() => {
  mockSizesByUri.set(CONTENT_URI, 3).set(INBOX_URL, 3)
  mockSharedUris = [CONTENT_URI]
})

it.each([
  [CONTENT_URI, "Duet.mxl"],
  [SHARE_URL, "Duet.mxl"],
  [INBOX_URL, "Air in G.mxl"],
])("resolves %s to the file %s", async (url, expectedName) => {
  expect(await receiveFiles(url)).toMatchObject([{ name: expectedName, sizeBytes: 3 }])
})

it("resolves a web address to no files", async () => {
  expect(await receiveFiles("https://example.com/score.mxl")).toEqual([])
})

it("delivers a share once", async () => {
  await receiveFiles(SHARE_URL)

  expect(await receiveFiles(SHARE_URL)).toEqual([])
})

it("reports an unknown size as undefined", async () => {
  mockSizesByUri.set(CONTENT_URI, 0)

  const [file] = await receiveFiles(CONTENT_URI)

  expect(file.sizeBytes).toBeUndefined()
})

it("returns at most maxByteCount bytes", async () => {
  const [file] = await receiveFiles(CONTENT_URI)

  expect(await file.readBytes(2)).toEqual(Uint8Array.of(1, 2))
})

it("deletes an inbox copy even if the caller never reads it", async () => {
  await receiveFiles(INBOX_URL)

  expect(mockSizesByUri.has(INBOX_URL)).toBe(false)
})

it.each([
  CONTENT_URI,
  "file:///app/Documents/scores/1/original.mxl",
  "file:///app/Documents/Inbox/..%2Fscores%2F1%2Foriginal.mxl",
  "file:///user/Documents/Inbox/Duet.mxl",
])("keeps %s, which is not an inbox copy", async (uri) => {
  mockSizesByUri.set(uri, 3)
  const [file] = await receiveFiles(uri)

  await file.readBytes(3)

  expect(mockSizesByUri.has(uri)).toBe(true)
})

it("deletes an inbox copy that is too large to read", async () => {
  mockSizesByUri.set(INBOX_URL, 2_000_000_000)

  await receiveFiles(INBOX_URL)

  expect(mockSizesByUri.has(INBOX_URL)).toBe(false)
})

it("refuses to load a 2 GB file into memory", async () => {
  mockSizesByUri.set(CONTENT_URI, 2_000_000_000)

  const [file] = await receiveFiles(CONTENT_URI)

  await expect(file.readBytes(3)).rejects.toThrow(RangeError)
})

it("picks no files when the user cancels", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null })

  expect(await pickFiles()).toEqual([])
})
