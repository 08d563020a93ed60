import { Refusal } from '@musarok/domain/api/errors'
import { getAudioClip, getTranscript, retryProcessing } from '@musarok/domain/processing/routes'
import { worker, type Feature } from '../../feature'
import { throttle } from '../../platform/throttle'
import { findDocument } from '../documents/access'
import { readDocument } from '../documents/read'
import { clipOf } from './clip'
import { finishBacklog, finishStopped } from './finishTranscript'
import { backlogJob, runningJob, stoppedJob, sweepJob, writeJob } from './jobs'
import { keepPace } from './keepPace'
import { partsOf } from './parts'
import { retry } from './retry'
import { sweep } from './sweep'
import { sentencesIn } from './transcript'
import { writeDraft } from './writeDraft'

export const processing: Feature = {
  routes(api, services) {
    const { db } = services

    api.handle(retryProcessing, async ({ actor, params, body }) => {
      await retry(services, actor, { ...params, ...body })
      return readDocument(db, actor, params.id)
    })

    api.handle(getTranscript, async ({ actor, params }) => {
      await findDocument(db, actor, params.id)
      return { sentences: await sentencesIn(db, await partsOf(db, params.id)) }
    })

    api.handle(getAudioClip, async ({ actor, params, query }) => {
      await findDocument(db, actor, params.documentId)
      const part = (await partsOf(db, params.documentId)).find(({ id }) => id === params.id)
      if (!part) throw new Refusal('not_found')
      await throttle(services, 'clipsPerUser', actor.id)
      return clipOf(services, part, query)
    })
  },

  workers: [
    worker(stoppedJob, finishStopped),
    worker(backlogJob, finishBacklog),
    worker(runningJob, keepPace),
    worker(writeJob, writeDraft),
    worker(sweepJob, sweep),
  ],

  warmUp: ({ speech, minutesWriter }) => Promise.all([speech.prepare(), minutesWriter.prepare()]),
}
