import { blankHazardRow, hasText } from '@musarok/domain/documents/content'
import { ACCIDENT_KIND_NAMES, ACCIDENT_KINDS } from '@musarok/domain/minutes/accidentKinds'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, ButtonRow } from '../../../components/Button'
import { ChoiceField } from '../../../components/ChoiceField'
import { confirm } from '../../../components/feedback'
import { ReadField } from '../../../components/ReadField'
import { Sheet } from '../../../components/Sheet'
import { TextField } from '../../../components/TextField'
import { SwitchRow } from '../../../components/ToggleRows'
import { useLanguage } from '../../../i18n/i18n'
import { DoubtNotice } from '../checking/DoubtNotice'
import { WhereSaid } from '../checking/WhereSaid'
import type { Editor } from '../editor/useEditor'
import { useHazards } from './useHazards'

interface Props {
  editor: Editor
  /** A new id gives an empty pair, which joins the form with its first character. */
  rowId: string
  onClose(): void
}

export function HazardSheet({ editor, rowId, onClose }: Props): ReactNode {
  const { t } = useTranslation(['documents', 'common'])
  const language = useLanguage()
  const { rows, save, remove, textProps } = useHazards(editor)
  const index = rows.findIndex(({ id }) => id === rowId)
  const row = rows[index] ?? blankHazardRow(rowId)
  const title = t('hazards.one', { number: (index < 0 ? rows.length : index) + 1 })
  const source = row.sources.length > 0 && (
    <WhereSaid document={editor.document} sources={row.sources} />
  )

  if (!editor.isEditable) {
    return (
      <Sheet visible title={title} onClose={onClose}>
        <ReadField label={t('hazards.hazard')} text={row.hazard} />
        <ReadField label={t('hazards.countermeasure')} text={row.countermeasure} />
        {source}
      </Sheet>
    )
  }

  function discard(): void {
    remove(rowId)
    onClose()
  }
  const close = hasText(row) ? onClose : discard

  function accept(): void {
    save({ ...row, doubtful: false })
    onClose()
  }

  async function askToDiscard(): Promise<void> {
    const question = {
      title: t('hazards.remove'),
      message: row.hazard,
      confirmLabel: t('common:delete'),
    }
    if (!hasText(row) || (await confirm({ ...question, destructive: true }))) discard()
  }

  const actions = (
    <ButtonRow>
      <Button variant="plainDanger" label={t('common:delete')} onPress={askToDiscard} />
      <Button label={t('common:done')} onPress={close} />
    </ButtonRow>
  )
  return (
    <Sheet visible title={title} actions={actions} onClose={close}>
      {row.doubtful && <DoubtNotice onConfirm={accept} />}
      <TextField {...textProps(row, 'hazard')} label={t('hazards.hazard')} autoFocus={index < 0} />
      <TextField {...textProps(row, 'countermeasure')} label={t('hazards.countermeasure')} />
      {source}
      <ChoiceField
        title={t('hazards.kind')}
        options={ACCIDENT_KINDS.map((value) => ({
          value,
          label: ACCIDENT_KIND_NAMES[value][language],
        }))}
        value={row.kind}
        onChange={(kind) => save({ ...row, kind })}
      />
      {editor.document.type === 'tbm' && (
        <SwitchRow
          title={t('hazards.key')}
          subtitle={t('hazards.keyHint')}
          value={row.isKey}
          onChange={(isKey) => save({ ...row, isKey })}
        />
      )}
    </Sheet>
  )
}
