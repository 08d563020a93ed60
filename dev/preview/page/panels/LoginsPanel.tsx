import { signIn } from '@musarok/domain/accounts/routes'
import type { ReactNode } from 'react'
import { DEMO_MANAGERS, DEMO_PASSWORD, DEMO_SUPERVISOR } from '../../../demo/logins'
import { storeSignIn } from '../../localData'
import { API_PATH } from '../../protocol'
import { TaskButton } from '../controls'
import { restartApp, usePhoneAccount } from '../phoneApp'

const LOGINS = [
  ...DEMO_MANAGERS.map((manager) => ({ ...manager, role: 'Site manager' })),
  { ...DEMO_SUPERVISOR, role: 'Supervisor', site: 'All sites' },
]

async function signInAs(email: string): Promise<void> {
  const response = await fetch(API_PATH + signIn.path, {
    method: signIn.method,
    credentials: 'omit',
    headers: { 'content-type': 'application/json', 'accept-language': 'en' },
    body: JSON.stringify({ email, password: DEMO_PASSWORD }),
  })
  const answer = await response.json()
  if (!response.ok) throw new Error(answer.message)
  storeSignIn(answer)
  restartApp()
}

export function LoginsPanel(): ReactNode {
  const account = usePhoneAccount()
  return (
    <>
      {LOGINS.map(({ email, role, site }) => (
        <TaskButton key={email} pressed={account?.email === email} run={() => signInAs(email)}>
          {role} <small>{site}</small>
        </TaskButton>
      ))}
      <p className="note">
        Or type <code>{DEMO_SUPERVISOR.email}</code> and <code>{DEMO_PASSWORD}</code>.
      </p>
    </>
  )
}
