import { useEffect, useEffectEvent } from 'react'
import { useDevice } from '../../device/context'
import type { Links } from '../../device/system'

// The system repeats the launching link, until Android launches the running app with another.
const handledLaunches = new WeakMap<Links, string | null>()

/** Hears of the links that open the app. One component at a time uses it. */
export function useOpenedLinks(listener: (link: string) => void): void {
  const { links } = useDevice()
  const tell = useEffectEvent((link: string | null) => link && listener(link))

  useEffect(() => {
    links.initial().then((link) => {
      if (link !== handledLaunches.get(links)) tell(link)
      handledLaunches.set(links, link)
    }, console.warn)
    return links.onOpen((link) => tell(link))
  }, [links])
}
