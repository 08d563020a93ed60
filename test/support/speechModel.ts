import { reasonOf } from '@musarok/backend/platform/reason'
import { obtainModel } from '@musarok/backend/speech/model/cache'
import { speechSettingsSchema } from '@musarok/backend/speech/settings'

/**
 * Brings the real speech model into the cache, and says whether tests on it can run. The first call
 * downloads about 1 GB. Under CI a missing model is a failure, so those tests are never skipped there.
 */
export async function hasSpeechModel(): Promise<boolean> {
  try {
    await obtainModel(
      speechSettingsSchema.parse(process.env),
      () => {},
      new AbortController().signal
    )
    return true
  } catch (error) {
    if (process.env.CI === 'true') throw error
    console.warn(
      `Skipping the tests on the real speech model, which cannot be had: ${reasonOf(error)}`
    )
    return false
  }
}
