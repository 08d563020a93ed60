import { LIMITS } from '@musarok/domain/limits'
import { JOB_TYPE_CHOICES, SIGN_TEXTS, type SignProblem } from '@musarok/domain/signing/languages'
import { strokesProblem } from '@musarok/domain/signing/strokes'
import type { Attendance } from '@musarok/domain/signing/submission'
import type { JobType } from '@musarok/domain/workers/jobType'
import { element, icon } from './dom'
import { text } from './language'
import { memory } from './memory'
import { createPad } from './pad'

interface SignForm {
  element: HTMLElement
  showProblem(problem: SignProblem): void
  setSending(isSending: boolean): void
}

const problemLine = (id: string): HTMLElement =>
  element('p', { id, class: 'problem', role: 'alert' })

function fold(title: Text, ...content: HTMLElement[]): HTMLDetailsElement {
  return element('details', {}, element('summary', {}, title), ...content)
}

function jobTypeChoice(value: JobType): HTMLElement {
  const radio = element('input', { type: 'radio', name: 'jobType', value })
  radio.checked = value === memory.jobType
  return element(
    'label',
    {},
    radio,
    element(
      'span',
      {},
      text((texts) => texts.jobTypes[value])
    )
  )
}

function privacyNotice(): HTMLElement {
  const terms = SIGN_TEXTS.ko.privacy.terms.flatMap((_, index) => [
    element(
      'dt',
      {},
      text(({ privacy }) => privacy.terms[index]?.label ?? '')
    ),
    element(
      'dd',
      {},
      text(({ privacy }) => privacy.terms[index]?.text ?? '')
    ),
  ])
  const notice = fold(
    text((texts) => texts.privacy.title),
    element('dl', {}, ...terms)
  )
  // Folded only for someone who has agreed to it before.
  notice.open = !memory.name
  return notice
}

export function createForm(onSubmit: (attendance: Attendance) => void): SignForm {
  const lines = {
    name: problemLine('name-problem'),
    jobType: problemLine('job-type-problem'),
    strokes: problemLine('strokes-problem'),
    other: problemLine('other-problem'),
  }
  const lineFor: Partial<Record<SignProblem, HTMLElement>> = {
    name_blank: lines.name,
    job_type_missing: lines.jobType,
    signature_blank: lines.strokes,
    signature_too_long: lines.strokes,
  }

  const name = element('input', {
    id: 'name',
    value: memory.name ?? '',
    maxlength: LIMITS.nameLength,
    autocomplete: 'name',
    autocapitalize: 'words',
    spellcheck: 'false',
    enterkeyhint: 'done',
    'aria-describedby': lines.name.id,
  })
  name.addEventListener('input', () => lines.name.replaceChildren())
  // The keyboard's Done key puts it away, and does not send a half-filled form.
  name.addEventListener('keydown', (event) => {
    if (event.key !== 'Enter' || event.isComposing) return
    event.preventDefault()
    name.blur()
  })

  const jobTypes = element('div', { class: 'choices' }, ...JOB_TYPE_CHOICES.map(jobTypeChoice))
  jobTypes.addEventListener('change', () => lines.jobType.replaceChildren())

  const pad = createPad(() => lines.strokes.replaceChildren())
  const clear = element(
    'button',
    { type: 'button', class: 'plain' },
    text((texts) => texts.clear)
  )
  clear.addEventListener('click', pad.clear)
  const padLabel = element(
    'span',
    { id: 'pad-label', class: 'label' },
    text((texts) => texts.signature)
  )

  const suggestion = element('textarea', {
    id: 'suggestion',
    rows: 3,
    maxlength: LIMITS.suggestionLength,
  })
  const suggestionLabel = element(
    'label',
    { for: suggestion.id, class: 'hint' },
    text((texts) => texts.suggestionHint)
  )

  const submitLabel = text((texts) => texts.submit)
  const sendingLabel = text((texts) => texts.sending)
  const submit = element('button', { class: 'primary' }, submitLabel)

  const form = element(
    'form',
    {},
    element(
      'h1',
      { tabindex: -1 },
      text((texts) => texts.title)
    ),
    element(
      'div',
      {},
      element(
        'label',
        { for: name.id, class: 'label' },
        text((texts) => texts.name)
      ),
      name,
      lines.name
    ),
    element(
      'fieldset',
      {},
      element(
        'legend',
        { class: 'label' },
        text((texts) => texts.jobType)
      ),
      jobTypes,
      lines.jobType
    ),
    element(
      'div',
      { role: 'group', 'aria-labelledby': padLabel.id },
      element('div', { class: 'pad-head' }, padLabel, clear),
      pad.element,
      lines.strokes
    ),
    element(
      'div',
      {},
      fold(
        text((texts) => texts.suggestion),
        suggestionLabel,
        suggestion
      ),
      privacyNotice()
    ),
    element('div', {}, submit, lines.other)
  )

  function showProblems(problems: SignProblem[]): void {
    for (const line of Object.values(lines)) line.replaceChildren()
    for (const problem of problems) {
      const line = lineFor[problem] ?? lines.other
      line.append(
        icon('alert'),
        text((texts) => texts.problems[problem])
      )
    }
    form.querySelector('.problem:not(:empty)')?.parentElement?.scrollIntoView({ block: 'center' })
  }

  form.addEventListener('submit', (event) => {
    event.preventDefault()
    const jobType = new FormData(form).get('jobType') as JobType | null
    const strokes = pad.strokes()
    const found: (SignProblem | undefined)[] = [
      name.value.trim() ? undefined : 'name_blank',
      jobType ? undefined : 'job_type_missing',
      strokesProblem(strokes),
    ]
    const problems = found.filter((problem) => problem !== undefined)
    showProblems(problems)
    if (jobType && problems.length === 0)
      onSubmit({ name: name.value, jobType, strokes, suggestion: suggestion.value })
  })

  return {
    element: form,
    showProblem: (problem) => showProblems([problem]),
    setSending(isSending) {
      submit.disabled = isSending
      submit.replaceChildren(isSending ? sendingLabel : submitLabel)
      submit.scrollIntoView({ block: 'nearest' })
    },
  }
}
