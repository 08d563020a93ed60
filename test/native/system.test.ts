import { expect, test, vi } from 'vitest'
import { launch, SYSTEMS } from './phone'

test("the server is the build's host, and an unknown language gets Korean", async () => {
  const { device } = await launch('android')
  expect(device).toMatchObject({ serverUrl: 'https://safety.example.com', systemLanguage: 'ko' })
})

test('a locked phone reads the session, and an unreadable one is not a sign-out', async () => {
  const { device, keychain } = await launch('ios')
  await device.secrets.set('session', 'token')
  keychain.lock = 'locked'
  expect(await device.secrets.get('session')).toBe('token')
  keychain.lock = 'never unlocked'
  await expect(device.secrets.get('session')).rejects.toThrow()

  await device.secrets.remove('session')
  expect(await device.secrets.get('session')).toBeUndefined()
})

test('the session outlives a restart, but not a reinstall', async () => {
  const { device, keychain, root } = await launch('ios')
  await device.secrets.set('session', 'token')
  const restarted = await launch('ios', { keychain, root })
  expect(await restarted.device.secrets.get('session')).toBe('token')
  const reinstalled = await launch('ios', { keychain })
  expect(await reinstalled.device.secrets.get('session')).toBeUndefined()
})

test('the network reports each change once, and asks no outside host', async () => {
  const { device, system, fetch } = await launch('ios')
  const changes = vi.fn()
  device.network.onChange(changes)
  for (const isConnected of [true, false, false, null, true]) {
    system.events.emit('netInfo.networkStatusDidChange', { isConnected })
  }
  expect(changes.mock.calls).toEqual([[false], [true]])
  expect(device.network.isOnline()).toBe(true)
  expect(fetch).not.toHaveBeenCalled()
})

test.each(SYSTEMS)('%s asks for its own permissions', async (os) => {
  const { device, system } = await launch(os)
  for (const answer of ['granted', 'denied', 'blocked']) {
    system.microphone = answer
    expect(await device.permissions.request('microphone')).toBe(answer)
  }
  expect(await device.permissions.request('camera')).toBe('blocked')
  expect(await device.permissions.isBatteryRestricted()).toBe(os === 'android')
})

test('links and the lifecycle reach their listeners until these leave', async () => {
  const { device, system } = await launch('ios')
  const heard = vi.fn()
  const subscriptions = [device.links.onOpen(heard), device.lifecycle.onChange(heard)]
  system.events.emit('url', { url: 'musarok://invite/abc' })
  system.setAppState('background')
  expect(device.lifecycle.isActive()).toBe(false)

  subscriptions.forEach((leave) => leave())
  system.setAppState('active')
  expect(heard.mock.calls).toEqual([['musarok://invite/abc'], [false]])
})
