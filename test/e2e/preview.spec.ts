import { foundDemo } from '../../dev/demo/organization'
import { expect, test } from './support/test'

test.use({ viewport: { width: 1280, height: 900 } })

test('the page around the preview signs in with one tap, and really cuts the network', async ({
  page,
  server,
  previewUrl,
}) => {
  await foundDemo(server.services, server.clock.now())
  await page.goto(previewUrl)
  const app = page.frameLocator('iframe')

  await page.getByRole('button', { name: 'Site manager' }).first().click()
  const label = app.getByRole('button', { name: 'New meeting' }).getByText('New meeting')
  await expect(label).toHaveCSS('font-size', '17px')
  await page.getByRole('button', { name: '200%' }).click()
  await expect(label).toHaveCSS('font-size', '34px')

  await page.getByRole('switch', { name: 'Airplane mode' }).check()
  await page.getByRole('button', { name: 'Kill and reopen the app' }).click()
  await expect(app.getByText('You are offline', { exact: true })).toBeVisible()
  await expect(page.evaluate(() => fetch('/api/openapi.json'))).rejects.toThrow('Failed to fetch')
})
