import 'pretendard/dist/web/variable/pretendardvariable-dynamic-subset.css'
import './styles/base.css'
import { COLORS } from '@musarok/domain/brand'
import { StrictMode } from 'react'
import { createRoot } from 'react-dom/client'
import { App } from './App'

for (const [role, color] of Object.entries(COLORS))
  document.documentElement.style.setProperty(`--${role}`, color)

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <App />
  </StrictMode>
)
