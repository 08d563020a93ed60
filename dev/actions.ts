import type { Services } from '@musarok/backend/services'
import { idSchema } from '@musarok/domain/api/schemas'
import { languageSchema } from '@musarok/domain/language'
import { z } from 'zod'
import { askStore } from './billing/store'
import { runReport } from './runReport'

export type DevAction = (services: Services, input: unknown) => Promise<unknown>

const spokenLanguageInput = z.object({
  siteIds: z.array(idSchema).min(1),
  language: languageSchema,
})

/** A recording starts in its site's last language, so this is how a sample brings its own. */
const setSpokenLanguage: DevAction = async ({ db }, input) => {
  const { siteIds, language } = spokenLanguageInput.parse(input)
  await db
    .updateTable('sites')
    .set({ spokenLanguage: language })
    .where('id', 'in', siteIds)
    .execute()
}

/** What the preview may ask of the server's side, by `runAction`. The API serves none of these. */
export const DEV_ACTIONS: Record<string, DevAction> = {
  runReport,
  setSpokenLanguage,
  store: askStore,
}
