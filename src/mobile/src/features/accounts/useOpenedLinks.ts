import { useEffect, useEffectEvent } from 'react'
import { useDevice } from '../../device/context'
import type { Links } from '../../device/system'

// The system repeats the launching link for as long as the app runs.
const launchHandled = new WeakSet<Links>()

/** Hears of the links that open the app. One component at a time uses it. */
export function useOpenedLinks(listener: (link: string) => void): void {
  const { links } = useDevice()
  const tell = useEffectEvent((link: string | null) => link && listener(link))

  useEffect(() => {
    if (!launchHandled.has(links)) {
      launchHandled.add(links)
      links.initial().then((link) => tell(link), console.warn)
    }
    return links.onOpen((link) => tell(link))
  }, [links])
}
