import { mkdir } from 'node:fs/promises'
import { join } from 'node:path'
import type { Page } from '@playwright/test'
import sharp from 'sharp'
import { SCREEN_HEIGHTS } from '../../../dev/preview/screenSizes'

const VIEWS = [
  { width: 430, textScale: 1 },
  { width: 320, textScale: 1 },
  { width: 320, textScale: 2 },
]

async function show(page: Page, size: { width: number; height: number }, textScale: number) {
  await page.setViewportSize(size)
  await page.evaluate(async (textScale) => {
    if (window.phone) window.phone.simulate({ textScale })
    else document.documentElement.style.fontSize = `${textScale * 100}%`
    await document.fonts.ready
    // Lists measure their rows, and sheets slide in, over several frames.
    for (let frame = 0; frame < 12; frame++) await new Promise(requestAnimationFrame)
  }, textScale)
}

/**
 * Saves one picture of the page on a large phone, a small one, and a small one with 200% text,
 * into the folder that SCREENSHOTS names. Without it, does nothing. `height` shows a long screen whole.
 */
export async function saveScreens(page: Page, name: string, { height }: { height?: number } = {}) {
  const folder = process.env.SCREENSHOTS
  if (!folder) return

  const original = page.viewportSize()
  const pictures = []
  for (const { width, textScale } of VIEWS) {
    await show(page, { width, height: height ?? SCREEN_HEIGHTS[width] }, textScale)
    pictures.push(await page.screenshot())
  }
  await show(page, original, 1)

  await mkdir(folder, { recursive: true })
  await sharp(pictures, { join: { across: VIEWS.length, shim: 16, background: '#858E9F' } }).toFile(
    join(folder, `${name}.png`)
  )
}
