import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { simulate, simulator } from '../../simulator'
import { Toggle } from '../controls'
import { restartApp } from '../phoneApp'

export function ConditionsPanel(): ReactNode {
  const { airplane, locked, inCall, microphone } = useStore(simulator)
  return (
    <>
      <Toggle
        label="Airplane mode"
        value={airplane}
        onChange={(airplane) => simulate({ airplane })}
      />
      <Toggle label="Lock screen" value={locked} onChange={(locked) => simulate({ locked })} />
      <Toggle label="Incoming call" value={inCall} onChange={(inCall) => simulate({ inCall })} />
      <Toggle
        label="Deny the microphone"
        value={microphone !== 'granted'}
        onChange={(denied) => simulate({ microphone: denied ? 'blocked' : 'granted' })}
      />
      <button onClick={restartApp}>Kill and reopen the app</button>
    </>
  )
}
