import { startPictureScanLoop } from "../picture-scan-loop"

function startLoop() {
  const picture = { release: jest.fn() }
  const options = {
    takePicture: jest.fn().mockResolvedValue(picture),
    decoder: { decodePicture: jest.fn().mockResolvedValue(null) },
    onScan: jest.fn(),
    onError: jest.fn(),
  }
  return { ...options, picture, stopLoop: startPictureScanLoop(options) }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

it("reports only the pictures that contain a code", async () => {
  const { decoder, onScan } = startLoop()
  decoder.decodePicture.mockResolvedValueOnce(null).mockResolvedValueOnce("482913")

  await jest.advanceTimersByTimeAsync(1000)

  expect(onScan.mock.calls).toEqual([["482913"]])
})

it("releases each picture", async () => {
  const { picture } = startLoop()

  await jest.advanceTimersByTimeAsync(500)

  expect(picture.release).toHaveBeenCalledTimes(3)
})

it("discards a picture that is decoded after the stop", async () => {
  const { decoder, onScan, stopLoop } = startLoop()
  decoder.decodePicture.mockResolvedValue("482913")

  stopLoop()
  await jest.advanceTimersByTimeAsync(1000)

  expect(onScan).not.toHaveBeenCalled()
})

it("tolerates a single failed capture", async () => {
  const { onError, takePicture } = startLoop()
  takePicture.mockRejectedValueOnce(new Error("Failed to capture image"))

  await jest.advanceTimersByTimeAsync(5000)

  expect(onError).not.toHaveBeenCalled()
})

it("reports one error when every capture fails", async () => {
  const { onError, takePicture } = startLoop()
  takePicture.mockRejectedValue(new Error("Failed to capture image"))

  await jest.advanceTimersByTimeAsync(5000)

  expect(onError).toHaveBeenCalledTimes(1)
})
