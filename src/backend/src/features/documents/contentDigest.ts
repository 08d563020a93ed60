import { differingKeys, hasText, pickContent } from '@musarok/domain/documents/content'
import { countedMinutes, type Form } from '@musarok/domain/documents/document'
import { sha256 } from '../../platform/tokens'

/** Equal for two forms that record the same. A renamed site or a merged worker changes no record. */
export function contentDigest(form: Omit<Form, 'changedAfterFinal'>): string {
  const filled = differingKeys({}, { fields: form.fields }).sort()
  return sha256(
    JSON.stringify([
      pickContent(form, ['siteId', 'date', ...filled]),
      countedMinutes(form),
      form.hazards
        .filter(hasText)
        .map((row) => [
          row.hazard,
          row.countermeasure,
          row.kind,
          row.isKey,
          row.actionTaken,
          row.actionNote,
        ]),
      form.photos.map(({ id, caption }) => [id, caption]),
      form.signatures.map(({ id }) => id),
    ])
  )
}
