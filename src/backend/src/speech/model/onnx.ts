import { closeSync, fsyncSync, openSync, writeFileSync } from 'node:fs'
import { basename } from 'node:path'
import protobuf from 'protobufjs'

/** The part of the ONNX file format that our graphs need. */
const FORMAT = `syntax = "proto2";
message Attribute { optional string name = 1; optional int64 i = 3; repeated int64 ints = 8; optional int32 type = 20; }
message Node { repeated string input = 1; repeated string output = 2; optional string op = 4; repeated Attribute attribute = 5; optional string domain = 7; }
message Entry { optional string key = 1; optional string value = 2; }
message Tensor { repeated int64 dims = 1; optional int32 type = 2; optional string name = 8; optional bytes raw = 9; repeated Entry external = 13; optional int32 location = 14; }
message TensorType { optional int32 element = 1; }
message Type { optional TensorType tensor = 1; }
message Value { optional string name = 1; optional Type type = 2; }
message Graph { repeated Node node = 1; optional string name = 2; repeated Tensor initializer = 5; repeated Value input = 11; repeated Value output = 12; }
message OperatorSet { optional string domain = 1; optional int64 version = 2; }
message Model { optional int64 version = 1; optional Graph graph = 7; repeated OperatorSet operators = 8; }`

const ELEMENT = { Float32Array: 1, Uint8Array: 2, Int8Array: 3, Int32Array: 6, BigInt64Array: 7 }
const ATTRIBUTE = { int: 2, ints: 7 }
const EXTERNAL = 1
const RUNTIME_DOMAIN = 'com.microsoft'
const RUNTIME_OPERATORS = new Set([
  'DynamicQuantizeMatMul',
  'FusedMatMul',
  'Gelu',
  'MultiHeadAttention',
])
/** Larger tensors go to a file of their own, at multiples of this, where the runtime maps them. */
const PAGE_BYTES = 4096

type Values = Float32Array | Uint8Array | Int8Array | Int32Array | BigInt64Array
type Element = keyof typeof ELEMENT
type Attributes = Record<string, number | number[]>

const declare = (name: string, element: Element): object => ({
  name,
  type: { tensor: { element: ELEMENT[element] } },
})

/** Writes one ONNX model. Each method returns the name of the value that it adds. */
export class Graph {
  readonly #file: string
  readonly #data: number
  readonly #graph = {
    name: 'whisper',
    node: [] as object[],
    initializer: [] as object[],
    input: [] as object[],
    output: [] as object[],
  }
  #dataBytes = 0
  #names = 0

  constructor(file: string) {
    this.#file = file
    this.#data = openSync(`${file}.data`, 'w')
  }

  input(name: string, element: Element = 'Float32Array'): string {
    this.#graph.input.push(declare(name, element))
    return name
  }

  output(name: string, value: string, element: Element = 'Float32Array'): void {
    this.#graph.node.push({ op: 'Identity', input: [value], output: [name] })
    this.#graph.output.push(declare(name, element))
  }

  constant(values: Values, dims = [values.length]): string {
    const name = this.#newName()
    const bytes = new Uint8Array(values.buffer, values.byteOffset, values.byteLength)
    const content = bytes.length < PAGE_BYTES ? { raw: bytes } : this.#store(bytes)
    this.#graph.initializer.push({
      name,
      dims,
      type: ELEMENT[values[Symbol.toStringTag]],
      ...content,
    })
    return name
  }

  number(value: number): string {
    return this.constant(Float32Array.of(value), [])
  }

  integers(...values: number[]): string {
    return this.constant(BigInt64Array.from(values, BigInt))
  }

  op(op: string, input: string[], attributes: Attributes = {}): string {
    const result = this.#newName()
    const attribute = Object.entries(attributes).map(([name, value]) =>
      Array.isArray(value)
        ? { name, ints: value, type: ATTRIBUTE.ints }
        : { name, i: value, type: ATTRIBUTE.int }
    )
    this.#graph.node.push({
      op,
      input,
      output: [result],
      attribute,
      domain: RUNTIME_OPERATORS.has(op) ? RUNTIME_DOMAIN : '',
    })
    return result
  }

  save(): void {
    fsyncSync(this.#data)
    closeSync(this.#data)
    const operators = [
      { domain: '', version: 17 },
      { domain: RUNTIME_DOMAIN, version: 1 },
    ]
    const model = protobuf.parse(FORMAT).root.lookupType('Model')
    writeFileSync(
      this.#file,
      model.encode({ version: 8, operators, graph: this.#graph }).finish(),
      { flush: true }
    )
  }

  #newName(): string {
    return `v${this.#names++}`
  }

  #store(bytes: Uint8Array): object {
    const place = {
      location: `${basename(this.#file)}.data`,
      offset: this.#dataBytes,
      length: bytes.length,
    }
    const padding = new Uint8Array((PAGE_BYTES - (bytes.length % PAGE_BYTES)) % PAGE_BYTES)
    writeFileSync(this.#data, bytes)
    writeFileSync(this.#data, padding)
    this.#dataBytes += bytes.length + padding.length
    return {
      location: EXTERNAL,
      external: Object.entries(place).map(([key, value]) => ({ key, value: String(value) })),
    }
  }
}
