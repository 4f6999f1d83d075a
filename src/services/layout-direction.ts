export interface LayoutDirectionService {
  /** The direction in which the platform currently lays out views. */
  isRtl: () => boolean
  /** Stores the direction for the next start of the app. */
  setRtl: (isRtl: boolean) => void
  reloadApp: () => Promise<void>
}
