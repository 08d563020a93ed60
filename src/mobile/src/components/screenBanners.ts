import { createContext, type ComponentType } from 'react'

/** What every `Screen` draws under its top bar. The kit knows no feature, so they are handed in. */
export const ScreenBannersContext = createContext<ComponentType[]>([])
