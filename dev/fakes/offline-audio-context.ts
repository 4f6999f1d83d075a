import type { AudioGraphContext } from "@/services/audio-graph"

interface AutomationEvent {
  type: "set" | "ramp" | "target"
  value: number
  timeSec: number
  timeConstantSec?: number
}

interface ClockedContext extends AudioGraphContext {
  /** Hands the deferred stop times and gain automation to the renderer. */
  flushDeferredCalls: () => void
}

/** node-web-audio-api rejects a second `stop`, where Web Audio lets it replace the first. */
function deferStop(source: AudioBufferSourceNode, getTimeSec: () => number): () => void {
  const stopSource = source.stop.bind(source)
  let stopTimeSec = Infinity
  source.stop = (timeSec = 0) => {
    if (stopTimeSec > getTimeSec()) stopTimeSec = Math.max(timeSec, getTimeSec())
  }
  return () => {
    if (stopTimeSec < Infinity) stopSource(stopTimeSec)
  }
}

/** node-web-audio-api extends a target curve backwards unless a value is set at its start. */
function deferAutomation(param: AudioParam): () => void {
  const setValue = param.setValueAtTime.bind(param)
  const setRamp = param.linearRampToValueAtTime.bind(param)
  const setTarget = param.setTargetAtTime.bind(param)
  let events: AutomationEvent[] = []
  const addEvent = (event: AutomationEvent): AudioParam => {
    events.push(event)
    return param
  }
  param.setValueAtTime = (value, timeSec) => addEvent({ type: "set", value, timeSec })
  param.linearRampToValueAtTime = (value, timeSec) => addEvent({ type: "ramp", value, timeSec })
  param.setTargetAtTime = (value, timeSec, timeConstantSec) =>
    addEvent({ type: "target", value, timeSec, timeConstantSec })
  param.cancelScheduledValues = (timeSec) => {
    events = events.filter((event) => event.timeSec < timeSec)
    return param
  }

  return () => {
    let heldValue: number | undefined = param.value
    for (const { type, value, timeSec, timeConstantSec = 0 } of events) {
      if (type === "set") setValue(value, timeSec)
      if (type === "ramp") setRamp(value, timeSec)
      if (type === "target" && heldValue !== undefined) setValue(heldValue, timeSec)
      if (type === "target") setTarget(value, timeSec, timeConstantSec)
      heldValue = type === "target" ? undefined : value
    }
  }
}

/**
 * Presents an offline context as a live one whose `currentTime` is `getTimeSec`. The graph is
 * rendered after the clock has run, so a start or stop time in the past is moved to the present.
 */
export function createClockedContext(
  context: OfflineAudioContext,
  getTimeSec: () => number
): ClockedContext {
  const deferredCalls: (() => void)[] = []
  return {
    get currentTime() {
      return getTimeSec()
    },
    sampleRate: context.sampleRate,
    destination: context.destination,
    createBuffer: context.createBuffer.bind(context),
    createGain: () => {
      const node = context.createGain()
      deferredCalls.push(deferAutomation(node.gain))
      return node
    },
    createBufferSource: () => {
      const source = context.createBufferSource()
      const startSource = source.start.bind(source)
      source.start = (timeSec = 0, offsetSec = 0) =>
        startSource(Math.max(timeSec, getTimeSec()), offsetSec)
      deferredCalls.push(deferStop(source, getTimeSec))
      return source
    },
    flushDeferredCalls: () => deferredCalls.forEach((runCall) => runCall()),
  }
}
