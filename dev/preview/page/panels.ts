import type { ComponentType } from 'react'
import { ConditionsPanel } from './panels/ConditionsPanel'
import { DisplayPanel } from './panels/DisplayPanel'
import { LinksPanel } from './panels/LinksPanel'
import { ReportsPanel } from './panels/ReportsPanel'
import { StorePanel } from './panels/StorePanel'

/** The panels to the right of the phone, from the top. */
export const PANELS: { title: string; Content: ComponentType }[] = [
  { title: 'On site', Content: ConditionsPanel },
  { title: 'Display', Content: DisplayPanel },
  { title: 'Mail and links', Content: LinksPanel },
  { title: 'Reports', Content: ReportsPanel },
  { title: 'Store', Content: StorePanel },
]
