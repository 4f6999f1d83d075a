import { startSimulation } from "@dev/fixtures/ensemble-simulation"

it("keeps 60 phones within 25 ms of each other from the first beat", async () => {
  const { measureSpreadMs } = await startSimulation(60, 1)

  expect(await measureSpreadMs(90)).toBeLessThanOrEqual(25)
})

it("keeps 60 phones within 25 ms after half of them reconnect", async () => {
  const { clock, phones, measureSpreadMs } = await startSimulation(60, 2)
  const droppedSockets = phones.slice(0, 30).map((phone) => phone.socket)

  droppedSockets.forEach((socket) => socket.setOnline(false))
  await clock.advanceTime(20_000)
  droppedSockets.forEach((socket) => socket.setOnline(true))
  await clock.advanceTime(10_000)

  expect(await measureSpreadMs(20)).toBeLessThanOrEqual(25)
  expect(phones.filter(({ store }) => store.getState().leaderLostAtEpochMs)).toHaveLength(0)
})
