import { describe, expect, test, vi } from 'vitest'
import { launch, SYSTEMS } from './phone'

async function recording(os) {
  const phone = await launch(os)
  const { recorder } = phone.device
  const heard = [] as unknown[]
  recorder.onTick((tick) => heard.push(tick.positionMs))
  recorder.onInterruption((phase) => heard.push(phase))
  await recorder.start('first.aac')
  return { ...phone, recorder, heard }
}

describe.each(SYSTEMS)('on %s', (os) => {
  test('a segment can be read while it grows, and every listener gets the level', async () => {
    const { device, recorder, audio, heard } = await recording(os)
    const second = vi.fn()
    const unsubscribe = recorder.onTick(second)
    audio.tick()
    unsubscribe()
    audio.tick()

    expect(second.mock.calls).toEqual([[{ positionMs: 1000, levelDb: -20 }]])
    expect(heard).toEqual([1000, 2000])
    expect(await device.files.size('first.aac')).toBe(2)
  })

  test('a call is reported once, adds no time, and its end is heard after Stop', async () => {
    const { recorder, audio, heard } = await recording(os)
    audio.tick()
    audio.setCall(true)
    audio.tick()
    await recorder.stop()
    audio.setCall(false)
    await recorder.start('second.aac')
    audio.tick()
    await recorder.stop()

    expect(heard).toEqual([1000, 'began', 'ended', 1000])
    expect(audio.isWatching).toBe(false)
  })

  test('opening the app counts as the end of a call only where a start would be refused', async () => {
    const { recorder, audio, system, heard } = await recording(os)
    audio.setCall(true)
    await recorder.stop()
    system.setAppState('active')
    expect(heard).toEqual(os === 'ios' ? ['began', 'ended'] : ['began'])
    expect(audio.isWatching).toBe(true)
  })

  test('a call while the user has paused resumes nothing', async () => {
    const { recorder, audio, heard } = await recording(os)
    await recorder.stop()
    audio.setCall(true)
    audio.setCall(false)
    expect(heard).toEqual([])
  })

  test('Stop during the start leaves the microphone off', async () => {
    const { device, audio } = await launch(os)
    await Promise.all([device.recorder.start('first.aac'), device.recorder.stop()])
    expect(audio.segment).toBeUndefined()
  })

  test('neither a second start nor the player takes over a running segment', async () => {
    const { device, recorder, audio } = await recording(os)
    await expect(recorder.start('second.aac')).rejects.toThrow('already')
    await expect(device.player.play('first.aac', 0)).rejects.toThrow('while recording')
    expect(audio.segment?.path).toMatch(/first\.aac$/)
  })

  test('the player starts where it is asked to, and reports the end once', async () => {
    const { device, audio } = await launch(os)
    const progress = vi.fn()
    device.player.onProgress(progress)
    await device.files.writeBase64('clip.aac', btoa('sound'))
    await device.player.play('clip.aac', 2.5)
    expect(audio.playing?.position).toBe(2500)

    audio.playToEnd(4000)
    expect(progress.mock.calls.flat()).toEqual([
      { seconds: 4, ended: false },
      { seconds: 4, ended: true },
    ])
  })
})

test('Android records mono ADTS at 48 kbit/s', async () => {
  const { audio } = await recording('android')
  expect(audio.segment?.options).toMatchObject({
    OutputFormatAndroid: 6,
    AudioEncoderAndroid: 3,
    AudioChannels: 1,
    AudioEncodingBitRate: 48_000,
  })
})

test('a stop that fails on Android keeps the audio, ends the ticks and allows a new start', async () => {
  const { device, recorder, audio, heard } = await recording('android')
  audio.tick()
  audio.stopFails = true
  await recorder.stop()
  audio.tick()
  expect(heard).toEqual([1000])

  await recorder.start('second.aac')
  expect(await device.files.size('first.aac')).toBe(1)
})

test('an iOS recorder that dies with no call counts as interrupted', async () => {
  const { audio, heard } = await recording('ios')
  audio.segment!.isDead = true
  audio.tick()
  expect(heard).toEqual(['began'])
})

test('when iOS refuses to continue during a call, the end of the call still arrives', async () => {
  const { recorder, audio, heard } = await recording('ios')
  audio.setCall(true)
  await recorder.stop()
  await expect(recorder.start('second.aac')).rejects.toThrow()
  audio.setCall(false)
  expect(heard).toEqual(['began', 'ended'])
})
