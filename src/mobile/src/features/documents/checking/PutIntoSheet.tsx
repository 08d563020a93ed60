import {
  blankHazardRow,
  changesSchema,
  type Changes,
  type DocumentType,
  type FieldName,
} from '@musarok/domain/documents/content'
import type { SafetyDocument } from '@musarok/domain/documents/document'
import { fieldName } from '@musarok/domain/documents/fieldNames'
import type { TranscriptSentence } from '@musarok/domain/minutes/transcript'
import ListPlus from 'lucide-react-native/icons/list-plus'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { toast, toastError } from '../../../components/feedback'
import { MenuSheet, type MenuItem } from '../../../components/MenuSheet'
import { useDevice } from '../../../device/context'
import { useLanguage } from '../../../i18n/i18n'
import { useOutbox } from '../../outbox/hooks'
import { withRow } from '../hazards/rows'

const TARGETS: Record<DocumentType, FieldName[]> = {
  tbm: ['workSummary', 'instructions', 'workerOpinions'],
  training: ['topic', 'workSummary', 'instructions', 'workerOpinions'],
}

interface Props {
  document: SafetyDocument
  sentence: TranscriptSentence
  visible: boolean
  onClose(): void
}

/** Adds a sentence of the transcript after what the chosen field already holds. */
export function PutIntoSheet({ document, sentence, ...sheet }: Props): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'transcript' })
  const language = useLanguage()
  const device = useDevice()
  const outbox = useOutbox()
  const { type, fields, hazards } = document
  const { text, doubtful, ...source } = sentence
  const after = (before = '') => `${before.trimEnd()}\n${text}`.trimStart()

  function target(item: Omit<MenuItem, 'onPress'>, changesOf: () => Changes): MenuItem {
    function put(): void {
      const { data: changes } = changesSchema.safeParse(changesOf())
      if (!changes) return toastError('too_long')
      outbox.edit(document.id, changes)
      toast(t('added', { target: item.label }))
    }
    return { ...item, onPress: put }
  }

  const items = [
    ...TARGETS[type].map((name) =>
      target({ icon: ListPlus, label: fieldName(type, name)[language] }, () => ({
        fields: { [name]: after(fields[name]) },
      }))
    ),
    target({ icon: TriangleAlert, label: t('newHazard') }, () => ({
      hazards: [
        ...hazards,
        { ...blankHazardRow(device.randomId()), hazard: text, sources: [source], doubtful },
      ],
    })),
    ...hazards.map((row, index) =>
      target(
        {
          icon: ShieldCheck,
          label: t('countermeasureOf', { number: index + 1 }),
          description: row.hazard,
        },
        () => ({
          hazards: withRow(hazards, {
            ...row,
            countermeasure: after(row.countermeasure),
            sources: [...row.sources, source],
          }),
        })
      )
    ),
  ]
  return <MenuSheet {...sheet} title={t('putInto')} items={items} />
}
