import { act, fireEvent, screen } from "@testing-library/react-native"
import { router } from "expo-router"

import { getSettingsStore } from "@/modules/settings/store"
import { createFakeEnsembleSocket } from "@dev/fakes/ensemble-socket"
import { createFakeServices } from "@dev/fakes/services"
import { addScoreFixture } from "@dev/fixtures/score"
import { pressButton, pressControl } from "@dev/testing/press-button"
import { advanceTime, renderApp } from "@dev/testing/render-app"

import { createEnsembleStore } from "../store"

/** Also waits for the reply of the server. */
async function pressButtonAndWait(name: string) {
  await pressButton(name)
  await advanceTime(50)
}

async function openForm(nickname = "Ben") {
  const services = createFakeServices()
  const score = await addScoreFixture(services)
  await renderApp("/scores", services)
  act(() => router.navigate(`/score/${score.id}/ensemble`))
  await advanceTime(10)
  await advanceTime(10)
  fireEvent.changeText(screen.getByLabelText("Nickname"), nickname)
  return services
}

async function openJoinForm() {
  const services = await openForm()
  const leaderSocket = createFakeEnsembleSocket(services.ensembleSocket.server)
  const leader = createEnsembleStore({ ...services, ensembleSocket: leaderSocket })
  leader.getState().enterRoom({ type: "host", nickname: "Ana", part: "Piano", bpm: 96 })
  await advanceTime(50)
  await pressControl("tab", "Join")
  return { services, leader: leader.getState(), leaderSocket, code: leader.getState().room!.code }
}

async function submitCode(code: string) {
  fireEvent.changeText(screen.getByLabelText("Room code"), code)
  await pressButtonAndWait("Join")
}

describe("hosting", () => {
  it("sends only the nickname, the part and the tempo", async () => {
    const { ensembleSocket } = await openForm(" Ana ")

    await pressButtonAndWait("Open a room")

    expect(ensembleSocket.sentTexts[0]).toBe(
      '{"type":"host","nickname":"Ana","part":"Violin","bpm":96}'
    )
  })

  it("remembers the nickname", async () => {
    const services = await openForm("Ana")

    await pressButtonAndWait("Open a room")

    expect(getSettingsStore(services).getState().nickname).toBe("Ana")
  })

  it("explains a nickname that is too long and sends nothing", async () => {
    const { ensembleSocket } = await openForm("a".repeat(17))

    await pressButtonAndWait("Open a room")

    expect(screen.getByText("Enter a nickname of 1 to 16 characters.")).toBeOnTheScreen()
    expect(ensembleSocket.getAttemptCount()).toBe(0)
  })

  it("starts from the chosen measure at the chosen tempo", async () => {
    const { ensembleSocket } = await openForm()
    await pressButtonAndWait("Open a room")
    await pressButtonAndWait("Tempo and starting bar")

    await pressButtonAndWait("Increase Starting bar")
    fireEvent.changeText(screen.getByLabelText("Tempo"), "72")
    await pressButtonAndWait("Start at 72 BPM")

    expect(ensembleSocket.sentTexts).toContain('{"type":"start","bpm":72,"startMeasureIndex":1}')
  })

  it("ends the run with the piece and offers Start again", async () => {
    await openForm()
    await pressButtonAndWait("Open a room")
    await pressButtonAndWait("Start at 96 BPM")

    await advanceTime(9900)
    expect(screen.getByRole("button", { name: "Stop" })).toBeOnTheScreen()
    await advanceTime(200)
    await advanceTime(50)
    expect(screen.getByRole("button", { name: "Start at 96 BPM" })).toBeOnTheScreen()
  })

  it("plays a longer piece to its end when it was opened on top of the room", async () => {
    const services = await openForm()
    await pressButtonAndWait("Open a room")
    const measures = Array.from({ length: 20 }, () => "C4:4")
    const longScore = await act(() => addScoreFixture(services, { parts: [{ measures }] }))
    act(() => router.push(`/score/${longScore.id}/ensemble`))
    await advanceTime(10)
    await advanceTime(10)
    await pressButtonAndWait("Start at 120 BPM")

    await advanceTime(12_000)
    await advanceTime(50)

    expect(screen.getByRole("button", { name: "Stop" })).toBeOnTheScreen()
  })

  it("asks before the back button closes the room", async () => {
    await openForm()
    await pressButtonAndWait("Open a room")

    act(() => router.back())
    await advanceTime(50)

    expect(screen.getByText("Close the room?")).toBeOnTheScreen()
  })

  it("keeps the screen awake only while in the room", async () => {
    const { device } = await openForm()
    await pressButtonAndWait("Open a room")
    expect(device.isScreenKeptAwake()).toBe(true)

    await pressButtonAndWait("Close")
    await pressButtonAndWait("Close room")

    expect(device.isScreenKeptAwake()).toBe(false)
  })
})

describe("joining", () => {
  it("accepts a code in Arabic-Indic digits", async () => {
    const { code } = await openJoinForm()

    await submitCode(code.replace(/\d/g, (digit) => "٠١٢٣٤٥٦٧٨٩"[Number(digit)]))

    expect(screen.getByText("Waiting for leader")).toBeOnTheScreen()
  })

  it("explains an unknown code", async () => {
    const { code } = await openJoinForm()

    await submitCode(code === "000000" ? "000001" : "000000")

    expect(screen.getByText(/^No room has this code/)).toBeOnTheScreen()
  })

  it("rejects a QR code that is more than the six digits", async () => {
    const { services, code } = await openJoinForm()
    await pressButtonAndWait("Scan QR code")

    act(() => services.qrScanner.emitScan(`https://example.com/${code}`))

    expect(screen.getByText("This QR code is not a room code.")).toBeOnTheScreen()
  })

  it("joins by typing when the camera is denied", async () => {
    const { services, code } = await openJoinForm()
    services.qrScanner.setPermission("denied")
    await pressButtonAndWait("Scan QR code")
    expect(screen.getByText("Camera access is off")).toBeOnTheScreen()

    await pressButtonAndWait("Type the code")
    await submitCode(code)

    expect(screen.getByText("Waiting for leader")).toBeOnTheScreen()
  })

  it("shows a banner after 10 s without the leader", async () => {
    const { leaderSocket, code } = await openJoinForm()
    await submitCode(code)

    leaderSocket.setOnline(false)
    await advanceTime(10_100)

    expect(screen.getByText("Connection lost")).toBeOnTheScreen()
  })

  it("explains a start beyond the end of this copy", async () => {
    const { leader, code } = await openJoinForm()
    leader.startRun({ bpm: 96, startMeasureIndex: 16 })

    await submitCode(code)

    expect(screen.getByText("Your score is shorter")).toBeOnTheScreen()
  })
})

it("gives neighbouring members different colours, even with the same nickname", async () => {
  const { code } = await openJoinForm()
  fireEvent.changeText(screen.getByLabelText("Nickname"), "Ana")

  await submitCode(code)

  const avatars = screen.getAllByTestId("member-avatar", { includeHiddenElements: true })
  expect(avatars[0]).toHaveStyle({ backgroundColor: "#3b68e6" })
  expect(avatars[1]).toHaveStyle({ backgroundColor: "#d92d48" })
})
