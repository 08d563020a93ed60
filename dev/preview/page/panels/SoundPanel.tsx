import { useEffect, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { isSample, SAMPLES } from '../../../samples/samples'
import { runAction } from '../../runAction'
import { sendSignal } from '../../signals'
import { simulate, simulator, type SimulatorState } from '../../simulator'
import { saveSoundFile } from '../../sounds'
import { Choice } from '../controls'
import { usePhoneAccount } from '../phoneApp'

const LANGUAGE_NAMES = { ko: 'Korean', en: 'English' }

export function SoundPanel(): ReactNode {
  const { sound, atOnce } = useStore(simulator)
  const language = isSample(sound) ? SAMPLES[sound].language : undefined
  const sites = usePhoneAccount()
    ?.membership?.sites.map(({ id }) => id)
    .join()

  useEffect(() => {
    if (!language || !sites) return
    // Coming to the front makes the app fetch its sites again.
    void runAction('setSpokenLanguage', { language, siteIds: sites.split(',') }).then(() =>
      sendSignal('foreground')
    )
  }, [language, sites])

  return (
    <>
      <select
        aria-label="Play a sample meeting or an audio file instead of the microphone"
        value={sound}
        onChange={({ target }) => simulate({ sound: target.value as SimulatorState['sound'] })}
      >
        <option value="microphone">Your microphone</option>
        <optgroup label="Synthetic samples">
          {Object.entries(SAMPLES).map(([name, sample]) => (
            <option key={name} value={name}>
              {sample.title} ({LANGUAGE_NAMES[sample.language]}, synthetic)
            </option>
          ))}
        </optgroup>
        <option value="file">An audio file of yours</option>
        <option value="silence">Silence</option>
      </select>
      {sound === 'file' && (
        <input
          type="file"
          accept="audio/*"
          aria-label="Audio file"
          onChange={({ target }) => target.files?.[0] && saveSoundFile(target.files[0])}
        />
      )}
      {(language || sound === 'file') && (
        <Choice
          label="Play"
          options={[
            [true, 'At once'],
            [false, 'At speaking pace'],
          ]}
          value={atOnce}
          onChange={(atOnce) => simulate({ atOnce })}
        />
      )}
      <p className="note">
        Speak yourself, or choose a sample meeting or an audio file. Each goes through real speech
        recognition.
      </p>
    </>
  )
}
