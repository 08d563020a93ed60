import type { ReactNode } from 'react'
import mark from '../../../src/mobile/assets/mark.svg'
import { PANELS } from './panels'
import { LoginsPanel } from './panels/LoginsPanel'
import { MeetingPanel } from './panels/MeetingPanel'
import { SoundPanel } from './panels/SoundPanel'
import { PhoneFrame } from './PhoneFrame'

const STEPS = [
  { title: 'Sign in', Content: LoginsPanel },
  { title: 'Choose what the phone hears', Content: SoundPanel },
  { title: 'Hold the meeting', Content: MeetingPanel },
]

function sections(panels: typeof PANELS): ReactNode {
  return panels.map(({ title, Content }) => (
    <section key={title}>
      <h2>{title}</h2>
      <Content />
    </section>
  ))
}

export function Page(): ReactNode {
  return (
    <main>
      <link rel="icon" href={mark} />
      <div className="guide">
        <header>
          <h1>
            <img src={mark} alt="" /> Musarok preview
          </h1>
          <p className="note">
            The real app on the real server. Three steps lead from a spoken meeting to a signed
            Excel file.
          </p>
        </header>
        {sections(STEPS)}
      </div>
      <PhoneFrame />
      <div>{sections(PANELS)}</div>
    </main>
  )
}
