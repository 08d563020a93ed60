import { COLORS } from '@musarok/domain/brand'
import { SIGN_PAGE_DATA_ID, type SignPageData } from '@musarok/domain/signing/page'
import type { Attendance } from '@musarok/domain/signing/submission'
import { v4 as randomId } from 'uuid'
import { element } from './dom'
import { createForm } from './form'
import { translate } from './language'
import { memory, remember } from './memory'
import './page.css'
import './form.css'
import { send } from './send'
import { endingView, favicon, occasionStrip, samePersonView, topBar } from './views'

const stage = element('div')

function show(view: HTMLElement): void {
  stage.replaceChildren(view)
  scrollTo(0, 0)
  view.querySelector('h1')?.focus({ preventScroll: true })
}

function startSigning(): void {
  const browserId = memory.browserId ?? randomId()
  // A retry keeps its id, in case the first try arrived. Another name is another signature.
  const ids = new Map<string, string>()
  const form = createForm((attendance) => void submit(attendance))

  function ask(attendance: Attendance): HTMLElement {
    return samePersonView(attendance.name, (samePerson) => {
      show(form.element)
      if (samePerson !== undefined) void submit(attendance, samePerson)
    })
  }

  async function submit(attendance: Attendance, samePerson?: boolean): Promise<void> {
    const { name, jobType } = attendance
    const id = ids.get(name) ?? randomId()
    ids.set(name, id)
    remember({ browserId })

    form.setSending(true)
    const answer = await send({ ...attendance, id, browserId, samePerson })
    form.setSending(false)

    if ('problem' in answer) return form.showProblem(answer.problem)
    if (answer.outcome === 'duplicate') return show(ask(attendance))
    remember({ name, jobType })
    show(endingView(answer.outcome, name))
  }

  show(form.element)
}

const root = document.documentElement
for (const [role, color] of Object.entries(COLORS)) root.style.setProperty(`--${role}`, color)
translate((texts, language) => {
  root.lang = language
  document.title = texts.title
})
document.head.append(favicon())
document.body.append(topBar(), element('main', {}, stage))

const data = JSON.parse(
  document.getElementById(SIGN_PAGE_DATA_ID)?.textContent ?? ''
) as SignPageData
if (data.state === 'open') {
  stage.before(occasionStrip(data.occasion))
  startSigning()
} else {
  show(endingView(data.state))
}
