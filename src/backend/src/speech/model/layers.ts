import type { Graph } from './onnx'
import type { Weight, Weights } from './safetensors'

/** AVX2 adds two products of bytes in 16 bits, which larger weights would overflow. */
const LARGEST_WEIGHT = 64

/** Turns an [outputs, inputs] matrix into bytes, transposed, with a scale for each output. */
function quantise({ shape: [outputs = 0, inputs = 0], values }: Weight): {
  bytes: Int8Array
  scales: Float32Array
} {
  const bytes = new Int8Array(values.length)
  const scales = new Float32Array(outputs)
  for (let output = 0; output < outputs; output++) {
    const row = values.subarray(output * inputs, (output + 1) * inputs)
    let largest = 0
    for (let input = 0; input < inputs; input++) largest = Math.max(largest, Math.abs(row[input]!))
    const scale = largest / LARGEST_WEIGHT || 1
    scales[output] = scale
    for (let input = 0; input < inputs; input++)
      bytes[input * outputs + output] = Math.floor(row[input]! / scale + 0.5)
  }
  return { bytes, scales }
}

/** The layers that Whisper's encoder and decoder share, named as in the checkpoint. */
export class Layers {
  readonly #graph: Graph
  readonly #weights: Weights

  constructor(graph: Graph, weights: Weights) {
    this.#graph = graph
    this.#weights = weights
  }

  weight(name: string): string {
    const { values, shape } = this.#weights.get(name)
    return this.#graph.constant(values, shape)
  }

  multiply(x: string, matrix: Weight, bias = ''): string {
    const { bytes, scales } = quantise(matrix)
    const graph = this.#graph
    return graph.op('DynamicQuantizeMatMul', [
      x,
      graph.constant(bytes, matrix.shape.toReversed()),
      graph.constant(scales),
      '',
      bias,
    ])
  }

  linear(x: string, name: string): string {
    const bias = this.#weights.has(`${name}.bias`) ? this.weight(`${name}.bias`) : ''
    return this.multiply(x, this.#weights.get(`${name}.weight`), bias)
  }

  normalise(x: string, name: string): string {
    return this.#graph.op('LayerNormalization', [
      x,
      this.weight(`${name}.weight`),
      this.weight(`${name}.bias`),
    ])
  }

  feedForward(x: string, layer: string): string {
    const wide = this.linear(this.normalise(x, `${layer}.final_layer_norm`), `${layer}.fc1`)
    return this.#graph.op('Add', [x, this.linear(this.#graph.op('Gelu', [wide]), `${layer}.fc2`)])
  }
}
