import { zodResolver } from '@hookform/resolvers/zod'
import {
  changesSchema,
  contentKeySchema,
  contentSchema,
  isFieldName,
  keysOf,
  pickContent,
  type Changes,
  type Content,
  type ContentKey,
} from '@musarok/domain/documents/content'
import type { SafetyDocument } from '@musarok/domain/documents/document'
import { fieldName } from '@musarok/domain/documents/fieldNames'
import { useEffect } from 'react'
import { get, useForm, type UseFormReturn } from 'react-hook-form'
import { useLanguage } from '../../../i18n/i18n'
import { useOutbox } from '../../outbox/hooks'
import { holds } from '../../outbox/kinds/changes'
import { useReadOnly } from '../../session/hooks'

const KEYS = contentKeySchema.options

export interface Editor {
  document: SafetyDocument
  form: UseFormReturn<Content>
  isEditable: boolean
  label(key: ContentKey): string
  /** Shows the change, and saves it if it is valid. */
  change(changes: Changes): void
}

/** The form holds what is on screen, and the outbox every valid value of it, from each keystroke. */
export function useEditor(document: SafetyDocument): Editor {
  const outbox = useOutbox()
  const language = useLanguage()
  const isReadOnly = useReadOnly()
  const form = useForm<Content>({
    defaultValues: pickContent(document, KEYS),
    resolver: zodResolver(contentSchema),
    mode: 'onChange',
  })

  // Only a field that differs is written to, so that an answer from the server never moves the caret.
  useEffect(() => {
    // A keystroke may have come since this render, and the outbox already has it.
    const latest = outbox.view(document.id) ?? document
    for (const key of KEYS) {
      const typed = pickContent(form.getValues(), [key])
      if (isValid(typed) && !holds(latest, typed)) show(form, pickContent(latest, [key]))
    }
  }, [document, form, outbox])

  return {
    document,
    form,
    isEditable: document.status !== 'final' && !isReadOnly,
    label: (key) => fieldName(document.type, key)[language],
    change(changes) {
      show(form, changes)
      if (isValid(changes)) outbox.edit(document.id, changes)
    },
  }
}

function isValid(changes: Changes): boolean {
  return changesSchema.safeParse(changes).success
}

function show(form: UseFormReturn<Content>, changes: Changes): void {
  for (const key of keysOf(changes)) {
    const path = isFieldName(key) ? (`fields.${key}` as const) : key
    form.setValue(path, get(changes, path), { shouldValidate: true })
  }
}
