import { maxTextScale } from '../../../src/mobile/src/components/theme'
import { simulator, watch } from '../simulator'

/** A browser has no system text size, so the app's font sizes are tied to a CSS variable. */
export function followTextScale(): void {
  for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    if (!(rule instanceof CSSStyleRule)) continue
    const { fontSize, lineHeight } = rule.style
    if (fontSize.endsWith('px')) {
      rule.style.setProperty(
        '--grown',
        `min(var(--text-scale), ${maxTextScale(parseFloat(fontSize))})`
      )
      rule.style.fontSize = `calc(${fontSize} * var(--grown))`
    }
    if (lineHeight.endsWith('px')) rule.style.lineHeight = `calc(${lineHeight} * var(--grown, 1))`
  }

  const apply = (scale: number) =>
    document.documentElement.style.setProperty('--text-scale', String(scale))
  apply(simulator.getState().textScale)
  watch((state) => state.textScale, apply)
}
