import { LIMITS } from '@musarok/domain/limits'
import { JOB_TYPE_CHOICES, signProblemOf } from '@musarok/domain/signing/languages'
import type { CrewMember } from '@musarok/domain/signing/routes'
import type { Attendance } from '@musarok/domain/signing/submission'
import type { SignTexts } from '@musarok/domain/signing/texts/ko'
import { matchKey } from '@musarok/domain/text'
import type { ReactNode } from 'react'
import { useController, useFormState, type UseFormReturn } from 'react-hook-form'
import { AppText } from '../../../components/AppText'
import { Button } from '../../../components/Button'
import { Chip } from '../../../components/Chip'
import { Field } from '../../../components/Field'
import { Column, Row } from '../../../components/layout'
import { Notice } from '../../../components/Notice'
import { Segmented } from '../../../components/Segmented'
import { TextField } from '../../../components/TextField'
import { colors } from '../../../components/theme'
import { SignaturePad } from './SignaturePad'

const OFFERED_NAMES = 4

interface Props {
  form: UseFormReturn<Attendance>
  texts: SignTexts
  /** Their names are offered, which spares a gloved hand the keyboard. */
  crew: CrewMember[]
  /** How far down the screen's content the pad lies. */
  onPadPlaced(y: number): void
}

function namesToOffer(crew: CrewMember[], typed: string): CrewMember[] {
  if (crew.some(({ name }) => name === typed)) return []
  const key = matchKey(typed)
  const byName = new Map(crew.map((worker) => [worker.name, worker]))
  return [...byName.values()]
    .filter(({ name }) => matchKey(name).includes(key))
    .slice(0, OFFERED_NAMES)
}

/** The sign page's fields, in the worker's language rather than the app's. */
export function AttendanceFields({ form, texts, crew, onPadPlaced }: Props): ReactNode {
  const { control, getValues } = form
  const { errors } = useFormState({ control })
  const {
    field: { ref: nameRef, ...name },
  } = useController({ control, name: 'name' })
  const { field: jobType } = useController({ control, name: 'jobType' })
  const { field: strokes } = useController({ control, name: 'strokes' })
  const { field: suggestion } = useController({ control, name: 'suggestion' })

  function problemOf(field: keyof Attendance): string | undefined {
    const code = errors[field]?.message
    return code && texts.problems[signProblemOf(code)]
  }

  function fillFrom(worker: CrewMember): void {
    name.onChange(worker.name)
    jobType.onChange(worker.jobType)
  }

  const offered = namesToOffer(crew, name.value)
  return (
    <>
      <Column gap="sm">
        <TextField
          ref={nameRef}
          label={texts.name}
          value={name.value}
          onChangeText={name.onChange}
          error={problemOf('name')}
          maxLength={LIMITS.nameLength}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
        {offered.length > 0 && (
          <Row>
            {offered.map((worker) => (
              <Chip key={worker.id} label={worker.name} onPress={() => fillFrom(worker)} />
            ))}
          </Row>
        )}
      </Column>

      <Field label={texts.jobType} error={problemOf('jobType')}>
        <Segmented
          label={texts.jobType}
          options={JOB_TYPE_CHOICES.map((value) => ({ value, label: texts.jobTypes[value] }))}
          value={jobType.value}
          onChange={jobType.onChange}
        />
      </Field>

      <Column onLayout={({ nativeEvent }) => onPadPlaced(nativeEvent.layout.y)}>
        <Field label={texts.signature} hideLabel error={problemOf('strokes')}>
          <Row spread>
            <AppText variant="label" color={colors.muted}>
              {texts.signature}
            </AppText>
            <Button
              compact
              variant="plain"
              label={texts.clear}
              onPress={() => strokes.onChange([])}
            />
          </Row>
          <SignaturePad
            hint={texts.signHere}
            strokes={strokes.value}
            onStroke={(stroke) => strokes.onChange([...getValues('strokes'), stroke])}
          />
        </Field>
      </Column>

      <TextField
        multiline
        label={texts.suggestion}
        hint={texts.suggestionHint}
        value={suggestion.value}
        onChangeText={suggestion.onChange}
        error={problemOf('suggestion')}
        maxLength={LIMITS.suggestionLength}
      />

      <Notice title={texts.privacy.title}>
        {texts.privacy.terms.map(({ label, text }) => (
          <AppText key={label} variant="caption">
            <AppText variant="label">{label}</AppText> {text}
          </AppText>
        ))}
      </Notice>
    </>
  )
}
