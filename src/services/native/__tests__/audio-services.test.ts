import { setImmediate } from "node:timers/promises"

import { createNativeAudioServices } from "../audio-services"

const mockAudioManager = {
  addSystemEventListener: jest.fn(),
  getDevicePreferredSampleRate: jest.fn(),
  getDevicesInfo: jest.fn(),
  observeAudioInterruptions: jest.fn(),
  setAudioSessionActivity: jest.fn(),
  setAudioSessionOptions: jest.fn(),
}
const mockRecorder = {
  onAudioReady: jest.fn(),
  clearOnAudioReady: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
}
const mockRouteModule = { addListener: jest.fn() }

jest.mock("react-native-audio-api", () => ({
  get AudioManager() {
    return mockAudioManager
  },
  AudioContext: jest.fn(() => ({ resume: jest.fn(), suspend: jest.fn() })),
  AudioRecorder: jest.fn(() => mockRecorder),
}))
jest.mock("../../../../modules/audio-route", () => ({
  get audioRouteModule() {
    return mockRouteModule
  },
}))
jest.mock("expo-audio", () => ({}))
jest.mock("@/assets/samples/bundled-samples", () => ({}))

function setOutputCategories(...categories: string[]) {
  const availableOutputs = categories.map((category) => ({ category }))
  mockAudioManager.getDevicesInfo.mockResolvedValue({ availableOutputs })
}

function listSessionCategories() {
  return mockAudioManager.setAudioSessionOptions.mock.calls.map(([options]) => options.iosCategory)
}

beforeEach(() => {
  jest.clearAllMocks()
  setOutputCategories("Built-in Speaker", "Wired Headphones")
  mockRecorder.onAudioReady.mockReturnValue({ status: "success" })
  mockRecorder.start.mockResolvedValue({ status: "success" })
})

describe("audio route", () => {
  it.each([
    [["Speaker"], "speaker"],
    [["AirPlay"], "speaker"],
    [["Headphones"], "wired"],
    [["BluetoothA2DPOutput"], "bluetooth"],
    [["Built-in Earpiece", "Built-in Speaker", "Bluetooth SCO"], "speaker"],
    [["Built-in Speaker", "Other (22)"], "wired"],
    [["Built-in Speaker", "Bluetooth SCO", "Bluetooth A2DP"], "bluetooth"],
  ])("classifies %j as %s", async (categories, expectedType) => {
    setOutputCategories(...categories)

    expect(await createNativeAudioServices().audioRoute.getOutputType()).toBe(expectedType)
  })

  it("reports the speaker on becoming noisy, while Android still lists the headphones", async () => {
    const listener = jest.fn()
    createNativeAudioServices().audioRoute.subscribe(listener)
    await setImmediate()
    const [, emitOutputsChange] = mockRouteModule.addListener.mock.lastCall

    emitOutputsChange({ isBecomingNoisy: true })

    expect(listener.mock.calls).toEqual([["speaker"]])
  })

  it("ignores a route event that keeps the output type", async () => {
    const listener = jest.fn()
    createNativeAudioServices().audioRoute.subscribe(listener)
    const [, emitRouteChange] = mockAudioManager.addSystemEventListener.mock.lastCall

    emitRouteChange({ reason: "CategoryChange" })
    await setImmediate()

    expect(listener).not.toHaveBeenCalled()
  })
})

describe("audio session", () => {
  it("uses the recording category only during a capture", async () => {
    const { audioOutput, microphone } = createNativeAudioServices()
    await audioOutput.resumeContext()

    const stopCapture = await microphone.startCapture(jest.fn())
    stopCapture()
    await setImmediate()

    expect(listSessionCategories()).toEqual(["playback", "playAndRecord", "playback"])
  })

  it("does not start the recorder before the session is active", async () => {
    mockAudioManager.setAudioSessionActivity.mockReturnValueOnce(new Promise(jest.fn()))

    void createNativeAudioServices().microphone.startCapture(jest.fn())
    await setImmediate()

    expect(mockRecorder.start).not.toHaveBeenCalled()
  })

  it("stays active when the output is suspended during a capture", async () => {
    const { audioOutput, microphone } = createNativeAudioServices()
    await microphone.startCapture(jest.fn())
    await audioOutput.resumeContext()

    await audioOutput.suspendContext()

    expect(mockAudioManager.setAudioSessionActivity).not.toHaveBeenCalledWith(false)
  })

  it("is deactivated when the recorder fails to start", async () => {
    mockRecorder.start.mockResolvedValue({ status: "error", message: "no input" })

    const pendingCapture = createNativeAudioServices().microphone.startCapture(jest.fn())

    await expect(pendingCapture).rejects.toThrow("no input")
    expect(mockAudioManager.setAudioSessionActivity.mock.calls).toEqual([[true], [false]])
  })
})

it("keeps the recorder running until the last of two overlapping captures stops", async () => {
  const { microphone } = createNativeAudioServices()
  const stopFirstCapture = await microphone.startCapture(jest.fn())
  await microphone.startCapture(jest.fn())

  stopFirstCapture()
  await setImmediate()

  expect(mockRecorder.stop).not.toHaveBeenCalled()
})

it("stops the recorder when the capture that replaces the last one fails to start", async () => {
  const { microphone } = createNativeAudioServices()
  const stopFirstCapture = await microphone.startCapture(jest.fn())
  mockAudioManager.setAudioSessionActivity.mockRejectedValueOnce(new Error("session is busy"))

  const secondCapture = microphone.startCapture(jest.fn())
  stopFirstCapture()
  await expect(secondCapture).rejects.toThrow("session is busy")
  await setImmediate()

  expect(mockRecorder.stop).toHaveBeenCalledTimes(1)
})
