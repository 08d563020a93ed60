import { COLORS } from '@musarok/domain/brand'
import { createRoot } from 'react-dom/client'
import { Page } from './Page'
import './page.css'
import './frame.css'

for (const [role, color] of Object.entries(COLORS))
  document.documentElement.style.setProperty(`--${role}`, color)

createRoot(document.getElementById('root')!).render(<Page />)
