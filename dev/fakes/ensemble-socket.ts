import type { EnsembleSocket, SocketHandlers } from "@/services/ensemble-socket"

interface FakeConnection {
  /** The client's handlers. A test calls them to act as the server. */
  handlers: SocketHandlers
  sentMessages: string[]
  isClosed: boolean
}

export interface FakeEnsembleSocket extends EnsembleSocket {
  /** Every connection that the client opened, oldest first. */
  connections: FakeConnection[]
}

/** Creates a socket whose connections stay pending until the test calls their handlers. */
export function createFakeEnsembleSocket(): FakeEnsembleSocket {
  const connections: FakeConnection[] = []

  return {
    connections,
    isConfigured: true,
    openConnection: (handlers) => {
      const connection: FakeConnection = { handlers, sentMessages: [], isClosed: false }
      connections.push(connection)
      return {
        send: (text) => {
          connection.sentMessages.push(text)
        },
        close: () => {
          connection.isClosed = true
        },
      }
    },
  }
}
