import { LIMITS } from '@musarok/domain/limits'
import { startRecorder } from '../../src/mobile/src/features/recorder/recorder'
import { hazardRow } from '../support/documents'
import { queuePhoto, type TestApp } from '../support/phone'
import { submission } from '../support/signing'

/** Acts out a script's steps on one document, and keeps count of what it must hold in the end. */
export function createManager(app: TestApp, id: string) {
  const { phone, link } = app
  const recorder = () => app.session.service(startRecorder)
  const expected = { fields: {}, hazards: [], photos: [], signatures: [] }
  let words = 0

  function wait({ milliseconds }) {
    const end = phone.now() + milliseconds
    return app.until(() => phone.now() >= end)
  }

  const steps = {
    wait,
    type({ field }) {
      const shown = app.outbox.view(id)
      const word = `글${++words}`
      if (field === 'hazards') {
        expected.hazards.push(hazardRow(word))
        app.outbox.edit(id, { hazards: [...shown.hazards, expected.hazards.at(-1)] })
      } else {
        const before = shown.fields[field] ?? ''
        if (before !== (expected.fields[field] ?? before)) throw new Error('Typed text vanished')
        expected.fields[field] = before + word
        app.outbox.edit(id, { fields: { [field]: before + word } })
      }
    },
    async addPhoto() {
      if (expected.photos.length < LIMITS.photosPerDocument)
        expected.photos.push({ id: await queuePhoto(app, id), caption: '' })
    },
    caption({ choice }) {
      const photo = expected.photos[choice % expected.photos.length]
      if (photo) app.outbox.captionPhoto(id, photo.id, (photo.caption = `설명${++words}`))
    },
    removePhoto({ choice }) {
      const [photo] = expected.photos.splice(choice % expected.photos.length, 1)
      if (photo) app.outbox.removePhoto(id, photo.id)
    },
    sign() {
      const signedAt = new Date(phone.now()).toISOString()
      const signature = { ...submission({ name: `근로자${++words}` }), signedAt }
      app.outbox.addSignature(id, signature)
      expected.signatures.push(signature.name)
    },
    toggleNetwork: () => app.setOnline(!phone.isOnline),
    toggleScreen: () => phone.setActive(!phone.isActive),
    toggleCall: () => phone.setInCall(!phone.isInCall),
    togglePause: () =>
      recorder().store.getState().phase === 'paused' ? recorder().resume() : recorder().pause(),
    cutLink: () => link.cut(),
    stop: () => recorder().finish(),
    kill: () => app.restart(),
    async killMidWrite({ milliseconds, writes }) {
      phone.afterWrite = () => writes-- === 0 && app.kill()
      await wait({ milliseconds })
      phone.afterWrite = () => {}
      app.restart()
    },
  }

  return { expected, perform: (step) => steps[step.name](step) }
}
