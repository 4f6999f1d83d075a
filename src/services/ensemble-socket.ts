export interface SocketHandlers {
  onOpen: () => void
  onMessage: (text: string) => void
  /** Called once when the connection fails or ends, but not after `close`. */
  onClose: () => void
}

export interface SocketConnection {
  send: (text: string) => void
  close: () => void
}

export interface EnsembleSocket {
  /** False in a build that has no server address. */
  isConfigured: boolean
  openConnection: (handlers: SocketHandlers) => SocketConnection
}
