import type { EnsembleSocket, SocketConnection, SocketHandlers } from "../ensemble-socket"

const DEVELOPMENT_SERVER_PORT = 8787

/** Returns the address of the ensemble server that `npm run dev` starts on `hostname`. */
export function getDevelopmentServerUrl(hostname: string): string {
  return `ws://${hostname}:${DEVELOPMENT_SERVER_PORT}`
}

function openWebSocket(serverUrl: string, handlers: SocketHandlers): SocketConnection {
  const socket = new WebSocket(serverUrl)
  socket.onopen = () => handlers.onOpen()
  socket.onmessage = ({ data }) => {
    if (typeof data === "string") handlers.onMessage(data)
  }
  // A close event follows every error event, so errors need no handler of their own.
  socket.onclose = () => handlers.onClose()

  return {
    send: (text) => {
      if (socket.readyState === WebSocket.OPEN) socket.send(text)
    },
    close: () => {
      // Android ignores close() on a socket that is still connecting, so it is repeated on open.
      socket.onopen = () => socket.close()
      socket.onmessage = null
      socket.onclose = null
      socket.close()
    },
  }
}

export function createEnsembleSocket(serverUrl: string | undefined): EnsembleSocket {
  return {
    isConfigured: serverUrl !== undefined,
    openConnection: (handlers) => {
      if (serverUrl === undefined) throw new Error("openConnection requires a serverUrl")
      return openWebSocket(serverUrl, handlers)
    },
  }
}
