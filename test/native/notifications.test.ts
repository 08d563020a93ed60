import { describe, expect, test, vi } from 'vitest'
import { launch, SYSTEMS } from './phone'

const content = (body) => ({ title: '녹음 중', body, stopLabel: '정지' })

async function android() {
  const { device, system } = await launch('android')
  return { indicator: device.recordingIndicator, system }
}

describe("Android's recording service", () => {
  test('holds the microphone, and shows the time left with the screen off', async () => {
    const { indicator, system } = await android()
    await indicator.show(content('60:00 남음'))
    system.setAppState('background')
    await indicator.show(content('59:00 남음'))

    expect(system.hasCrashed).toBe(false)
    expect(system.service?.notification).toMatchObject({
      body: '59:00 남음',
      android: {
        foregroundServiceTypes: [128],
        pressAction: { launchActivity: 'default' },
        actions: [{ title: '정지' }],
      },
    })
  })

  test.each(['active', 'background'])('passes on Stop while the app is %s', async (state) => {
    const { indicator, system } = await android()
    const stop = vi.fn()
    indicator.onStopPressed(stop)
    await indicator.show(content('60:00'))
    system.setAppState(state)
    await system.pressAction('default')
    await system.pressAction(system.service?.notification.android.actions[0].pressAction.id)
    expect(stop).toHaveBeenCalledOnce()
  })

  test('runs until it is hidden, and an update on its way does not bring it back', async () => {
    const { indicator, system } = await android()
    const ended = vi.fn()
    await indicator.show(content('60:00'))
    const task = system.service?.task.then(ended)
    await indicator.show(content('59:59'))
    expect(ended).not.toHaveBeenCalled()

    await Promise.all([indicator.show(content('59:58')), indicator.hide(), task])
    expect(system.service).toBeUndefined()
  })

  test('refuses the starts that would crash the app, and starts later', async () => {
    const { indicator, system } = await android()
    system.microphone = 'denied'
    await expect(indicator.show(content('60:00'))).rejects.toThrow('permission')
    system.microphone = 'granted'
    system.setAppState('background')
    await expect(indicator.show(content('60:00'))).rejects.toThrow('in front')
    system.setAppState('active')
    system.allowsNotifications = false
    await indicator.show(content('60:00'))

    expect(system.hasCrashed).toBe(false)
    expect(system.service).toBeDefined()
  })
})

test('iOS posts no notification for a recording', async () => {
  const { device, system } = await launch('ios')
  await device.recordingIndicator.show(content('60:00'))
  expect(system.notifications).toEqual([])
})

test.each([
  ['android', 'R&amp;D &lt;B동>'],
  ['ios', 'R&D <B동>'],
])("a site's name stays text in a notification on %s", async (os, body) => {
  const { device, system } = await launch(os)
  expect(await device.notifier.requestPermission()).toBe(true)
  await device.notifier.show('5분 남음', 'R&D <B동>')
  expect(system.notifications).toMatchObject([{ title: '5분 남음', body }])
})

test.each(SYSTEMS)('with notifications denied, %s still vibrates', async (os) => {
  const { device, system } = await launch(os)
  system.allowsNotifications = false
  expect(await device.notifier.requestPermission()).toBe(false)
  await device.notifier.show('5분 남음', '곧 녹음이 끝납니다')
  expect(system.vibrate).toHaveBeenCalledOnce()
})
