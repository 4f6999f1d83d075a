import ipaddr from "ipaddr.js"

const IPV6_SUBNET_PART_COUNT = 4

interface AddressSource {
  remoteAddress: string | undefined
  /** The X-Forwarded-For header, or undefined unless a trusted proxy wrote it. */
  forwardedFor?: string
}

/** Returns the key of a client's limits: its IPv4 address, or the /64 subnet of its IPv6 address. */
export function getClientAddress({ remoteAddress = "", forwardedFor }: AddressSource): string {
  // The proxy appends the last entry. A client can write the earlier ones.
  const text = forwardedFor?.split(",").at(-1)?.trim() ?? remoteAddress
  if (!ipaddr.isValid(text)) return remoteAddress
  const address = ipaddr.process(text)
  if (address.kind() === "ipv4") return address.toString()
  return address.toNormalizedString().split(":", IPV6_SUBNET_PART_COUNT).join(":")
}
