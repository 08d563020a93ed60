import { copyFile, open, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { serveParent } from '../../platform/child'
import type { Conversion } from './cache'
import { DESCRIPTION_FILES, readConfig, WEIGHTS_FILE } from './checkpoint'
import { buildDecoder } from './decoderGraph'
import { buildEncoder } from './encoderGraph'
import { Graph } from './onnx'
import { readWeights } from './safetensors'
import { chooseVocabularies, readTokenizer, VOCABULARIES_FILE } from './vocabulary'

serveParent(async ({ checkpoint, target }: Conversion): Promise<void> => {
  const config = readConfig(checkpoint)
  const vocabularies = chooseVocabularies(readTokenizer(checkpoint), config)
  await writeFile(join(target, VOCABULARIES_FILE), JSON.stringify(vocabularies))
  const handle = await open(join(checkpoint, WEIGHTS_FILE))
  const weights = readWeights(handle.fd)
  for (const [name, build] of Object.entries({ encoder: buildEncoder, decoder: buildDecoder })) {
    const graph = new Graph(join(target, `${name}.onnx`))
    build(graph, weights, config, vocabularies)
    graph.save()
  }
  await handle.close()
  for (const file of DESCRIPTION_FILES) await copyFile(join(checkpoint, file), join(target, file))
})
