import { useEffect, useState } from "react"

import type { OutputType } from "./audio-route"
import { useServices } from "./context"

/** Returns the current audio output, or "speaker" until it has been read. */
export function useOutputType(): OutputType {
  const { audioRoute } = useServices()
  const [outputType, setOutputType] = useState<OutputType>("speaker")

  useEffect(() => {
    void audioRoute.getOutputType().then(setOutputType)
    return audioRoute.subscribe(setOutputType)
  }, [audioRoute])

  return outputType
}
