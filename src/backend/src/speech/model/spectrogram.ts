import { SAMPLE_RATE } from '../audio/samples'
import type { Graph } from './onnx'

const FRAME = 400
const HOP = 160
const BINS = FRAME / 2 + 1
/** Whisper keeps eight powers of ten below the loudest value. */
const RANGE = 8

/** A Hann-windowed cosine for each frequency, then a sine for each. */
function fourierKernels(): Float32Array {
  return Float32Array.from({ length: 2 * BINS * FRAME }, (_, index) => {
    const row = Math.floor(index / FRAME)
    const turn = (2 * Math.PI * (index % FRAME)) / FRAME
    const wave = row < BINS ? Math.cos(row * turn) : Math.sin((row - BINS) * turn)
    return wave * (0.5 - 0.5 * Math.cos(turn))
  })
}

/** Slaney's triangular filters, linear up to 1 kHz (15 mel), over the cosines and the sines alike. */
function melFilters(bands: number): Float32Array {
  const logStep = Math.log(6.4) / 27
  const highestMel = 15 + Math.log(SAMPLE_RATE / 2 / 1000) / logStep
  function edge(index: number): number {
    const mel = (highestMel * index) / (bands + 1)
    return mel < 15 ? (mel * 1000) / 15 : 1000 * Math.exp(logStep * (mel - 15))
  }
  return Float32Array.from({ length: bands * 2 * BINS }, (_, index) => {
    const band = Math.floor(index / (2 * BINS))
    const hertz = ((index % BINS) * SAMPLE_RATE) / FRAME
    const [low, peak, high] = [edge(band), edge(band + 1), edge(band + 2)]
    const height = Math.min((hertz - low) / (peak - low), (high - hertz) / (high - peak))
    return (Math.max(0, height) * 2) / (high - low)
  })
}

/** Whisper's log-mel spectrogram, from samples [1, 1, n] to [1, bands, n / 160]. */
export function addSpectrogram(graph: Graph, samples: string, bands: number): string {
  const waves = graph.op(
    'Conv',
    [samples, graph.constant(fourierKernels(), [2 * BINS, 1, FRAME])],
    {
      strides: [HOP],
      pads: [FRAME / 2, FRAME / 2 - 1],
    }
  )
  const power = graph.op('MatMul', [
    graph.constant(melFilters(bands), [bands, 2 * BINS]),
    graph.op('Mul', [waves, waves]),
  ])
  const level = graph.op('Mul', [
    graph.op('Log', [graph.op('Max', [power, graph.number(1e-10)])]),
    graph.number(Math.LOG10E),
  ])
  const floor = graph.op('Sub', [graph.op('ReduceMax', [level]), graph.number(RANGE)])
  return graph.op('Add', [
    graph.op('Mul', [graph.op('Max', [level, floor]), graph.number(1 / 4)]),
    graph.number(1),
  ])
}
