import { hash, randomUUID } from 'node:crypto'
import { toWav } from '@musarok/backend/speech/audio/wav'
import { getAudioClip, getTranscript, retryProcessing } from '@musarok/domain/processing/routes'
import { discardRecording, sealRecording, sendPiece } from '@musarok/domain/recordings/routes'
import { scriptedAudio } from '../../fakes/speech'
import { newRecording, uploadRecording } from '../../support/recordings'
import { silence } from '../../support/sounds'
import { rule } from '../rule'
import type { Stage } from '../stage'
import { draftAt } from './documents'

const PIECE = scriptedAudio(5)
const SEGMENTS = [{ segment: 0, bytes: PIECE.length, sha256: hash('sha256', PIECE) }]

/** One that the server has not heard of. */
async function newHeader(stage: Stage) {
  const { id: documentId, createdAt: startedAt } = await draftAt(stage)
  return { id: randomUUID(), documentId, startedAt, language: 'ko' }
}

async function runningHeader(stage: Stage) {
  const header = await newHeader(stage)
  await newRecording(stage.manager, header.documentId, header).send(PIECE)
  return header
}

async function processed(stage: Stage, audio = scriptedAudio(12, { 1: stage.secret })) {
  const { id: documentId } = await draftAt(stage)
  const id = await stage.withJobs(() => uploadRecording(stage.manager, documentId, audio))
  return { documentId, id }
}

const sealOf = ({ id, ...header }) => ({ params: { id }, body: { ...header, segments: SEGMENTS } })
const discardOf = ({ id, documentId }) => ({ params: { id, documentId } })

// A recording that the server knows may finish after the subscription has ended.
// prettier-ignore
export const recordingRules = [
  rule(sendPiece, 'that site', 'refused', async (stage) => ({
    form: await newHeader(stage),
    file: PIECE,
  })),
  rule(sendPiece, 'that site', 'works', async (stage) => ({
    form: { ...(await runningHeader(stage)), offset: PIECE.length },
    file: PIECE,
  })),
  rule(sealRecording, 'that site', 'refused', (stage) => newHeader(stage).then(sealOf)),
  rule(sealRecording, 'that site', 'works', (stage) => runningHeader(stage).then(sealOf)),
  rule(discardRecording, 'that site', 'refused', (stage) => newHeader(stage).then(discardOf)),
  rule(discardRecording, 'that site', 'works', (stage) => runningHeader(stage).then(discardOf), {
    ignoresForeignId: true,
  }),

  rule(retryProcessing, 'that site', 'refused', async (stage) => ({
    params: { id: (await processed(stage)).documentId },
    body: {},
  })),
  rule(getTranscript, 'that site', 'works', async (stage) => ({
    params: { id: (await processed(stage)).documentId },
  })),
  rule(getAudioClip, 'that site', 'works', async (stage) => ({
    params: await processed(stage, toWav(silence(12))),
    query: { start: 1, end: 6 },
  })),
]
