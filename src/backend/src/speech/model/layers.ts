import type { Graph } from './onnx'
import type { Weight, Weights } from './safetensors'

/** AVX2 adds two products of bytes in 16 bits, which larger weights would overflow. */
export const LARGEST_WEIGHT = 64
/** GELU dips to -0.17, so this keeps every row's size above zero. */
const SMALLEST_ROW = 0.5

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

/** The length of each column of an [outputs, inputs] matrix. */
function inputSizes({ shape: [, inputs = 0], values }: Weight): Float32Array {
  const squares = new Float32Array(inputs)
  for (let index = 0; index < values.length; index++)
    squares[index % inputs]! += values[index]! ** 2
  return squares.map((sum) => Math.sqrt(sum) || 1)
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

  linear(x: string, name: string): string {
    return this.#multiply(x, this.#weights.get(`${name}.weight`), this.#bias(name))
  }

  /**
   * The runtime rounds a whole input to 256 steps, and a few channels that this layer all but
   * ignores would take most of them. So each channel is first scaled by how much it counts.
   */
  balancedLinear(x: string, name: string, matrix = this.#weights.get(`${name}.weight`)): string {
    const sizes = inputSizes(matrix)
    const values = matrix.values.map((value, index) => value / sizes[index % sizes.length]!)
    const scaled = this.#graph.op('Mul', [x, this.#graph.constant(sizes)])
    return this.#multiply(scaled, { shape: matrix.shape, values }, this.#bias(name))
  }

  normalise(x: string, name: string): string {
    return this.#graph.op('LayerNormalization', [
      x,
      this.weight(`${name}.weight`),
      this.weight(`${name}.bias`),
    ])
  }

  /**
   * A few rows here are hundreds of times larger than the rest, which rounding would then wipe out.
   * So each row is brought to one size for the second product, and back afterwards.
   */
  feedForward(x: string, layer: string): string {
    const graph = this.#graph
    const wide = graph.op('Gelu', [
      this.linear(this.normalise(x, `${layer}.final_layer_norm`), `${layer}.fc1`),
    ])
    const size = graph.op('Add', [
      graph.op('ReduceMax', [wide], { axes: [-1] }),
      graph.number(SMALLEST_ROW),
    ])
    const narrow = this.#multiply(
      graph.op('Div', [wide, size]),
      this.#weights.get(`${layer}.fc2.weight`),
      ''
    )
    return graph.op('Add', [
      x,
      graph.op('Add', [graph.op('Mul', [narrow, size]), this.#bias(`${layer}.fc2`)]),
    ])
  }

  #bias(name: string): string {
    return this.#weights.has(`${name}.bias`) ? this.weight(`${name}.bias`) : ''
  }

  #multiply(x: string, matrix: Weight, bias: string): string {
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
}
