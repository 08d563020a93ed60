import { join } from 'node:path'
import { AxeBuilder } from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'

/**
 * Checks a page of the website with axe-core, and that it fits a small phone. With SCREENSHOTS
 * set, it also saves the whole page at that width and at a desktop's.
 */
export async function inspectPage(page: Page, name: string) {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible()
  const folder = process.env.SCREENSHOTS
  for (const width of [1280, 320]) {
    await page.setViewportSize({ width, height: 800 })
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width)
    if (folder)
      await page.screenshot({ path: join(folder, `${name}-${width}.png`), fullPage: true })
  }
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze()
  expect(violations.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)])).toEqual([])
}
