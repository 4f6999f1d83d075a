import { getClientAddress } from "../client-address"

it.each([
  [{ remoteAddress: "::ffff:192.0.2.7" }, "192.0.2.7"],
  [{ remoteAddress: "2001:db8::1:2:3:4" }, "2001:db8:0:0"],
  [{ remoteAddress: "127.0.0.1", forwardedFor: "198.51.100.1, 192.0.2.7" }, "192.0.2.7"],
  [{ remoteAddress: "127.0.0.1", forwardedFor: "unknown" }, "127.0.0.1"],
])("maps %j to %s", (source, expectedAddress) => {
  expect(getClientAddress(source)).toBe(expectedAddress)
})
