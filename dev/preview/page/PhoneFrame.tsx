import { DEFAULT_TIME_ZONE, wallTime } from '@musarok/domain/calendar'
import { useSyncExternalStore, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { SCREEN_HEIGHTS } from '../screenSizes'
import { sendSignal } from '../signals'
import { simulate, simulator } from '../simulator'
import { launches } from './phoneApp'

function everySecond(notify: () => void): () => void {
  const timer = setInterval(notify, 1000)
  return () => clearInterval(timer)
}

function timeOnSite(): string {
  return wallTime(Date.now() + simulator.getState().clockOffsetMs, DEFAULT_TIME_ZONE).time
}

/** The app in its frame, under what a phone's system would draw over it. */
export function PhoneFrame(): ReactNode {
  const { width, airplane, locked, indicator } = useStore(simulator)
  const launch = useStore(launches)
  const time = useSyncExternalStore(everySecond, timeOnSite)

  return (
    <div
      className="phone"
      data-width={width}
      data-locked={locked}
      style={{ width, height: SCREEN_HEIGHTS[width] }}
    >
      <iframe key={launch} title="Phone" src="/phone.html" allow="microphone" inert={locked} />
      {locked && (
        <div className="lock-screen">
          <time>{time}</time>
          {indicator && (
            <SystemCard title={indicator.title} body={indicator.body}>
              <button onClick={() => sendSignal('stop')}>{indicator.stopLabel}</button>
            </SystemCard>
          )}
          <button onClick={() => simulate({ locked: false })}>Unlock</button>
        </div>
      )}
      <div className="status-bar">
        <time data-recording={indicator !== null}>{time}</time>
        <span>{airplane ? 'Airplane mode' : 'LTE'}</span>
      </div>
      <SystemCards />
    </div>
  )
}

function SystemCards(): ReactNode {
  const { inCall, notification, sharedText, openedSettings } = useStore(simulator)
  const sharedLink = sharedText?.match(/https?:\S+/)?.[0]
  return (
    <div className="system-cards">
      {inCall && (
        <SystemCard title="Phone call" body="The call has the microphone.">
          <button onClick={() => simulate({ inCall: false })}>Hang up</button>
        </SystemCard>
      )}
      {notification && (
        <SystemCard {...notification}>
          <button onClick={() => simulate({ notification: null })}>Dismiss</button>
        </SystemCard>
      )}
      {sharedText && (
        <SystemCard title="Share sheet" body={sharedText}>
          {sharedLink && (
            <button onClick={() => navigator.clipboard.writeText(sharedLink)}>Copy the link</button>
          )}
          <button onClick={() => simulate({ sharedText: null })}>Dismiss</button>
        </SystemCard>
      )}
      {openedSettings && (
        <SystemCard
          title="System settings"
          body="A phone would open its settings now. Here, allow the microphone in the browser, or choose a sample in step 2."
        >
          <button onClick={() => simulate({ openedSettings: null })}>Dismiss</button>
        </SystemCard>
      )}
    </div>
  )
}

function SystemCard({
  title,
  body,
  children,
}: {
  title: string
  body: string
  children: ReactNode
}): ReactNode {
  return (
    <div className="system-card">
      <strong>{title}</strong>
      <p>{body}</p>
      <div className="buttons">{children}</div>
    </div>
  )
}
