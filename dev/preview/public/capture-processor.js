/** Posts its mono input in buffers of `frameCount` frames, a multiple of the 128-frame quantum. */
class CaptureProcessor extends AudioWorkletProcessor {
  constructor({ processorOptions }) {
    super()
    this.samples = new Float32Array(processorOptions.frameCount)
    this.offset = 0
  }

  process(inputs) {
    const quantum = inputs[0][0]
    if (quantum === undefined) return true

    this.samples.set(quantum, this.offset)
    this.offset = (this.offset + quantum.length) % this.samples.length
    if (this.offset === 0) this.port.postMessage(this.samples)
    return true
  }
}

registerProcessor("capture-processor", CaptureProcessor)
