import fs from 'node:fs'

/** react-native-nitro-sound as patched, and our module that reports calls. */
export function fakeAudio(os) {
  let onTick, onPlayed, onPlayEnd, onInterruption
  let timerRuns = false
  let inCall = false

  const audio = {
    segment: undefined as { path; options; metering; position; isDead? } | undefined,
    playing: undefined as { path; position } | undefined,
    isWatching: false,
    stopFails: false,

    /** One second of sound reaches the microphone. */
    tick() {
      if (!timerRuns) return
      const { segment } = audio
      if (segment?.isDead) {
        timerRuns = false
        return onTick({ isRecording: false, currentPosition: 0 })
      }
      if (segment) {
        segment.position += 1000
        fs.appendFileSync(segment.path, inCall ? '_' : 'a')
      }
      const currentMetering = segment?.metering ? -20 : 0
      onTick({ isRecording: true, currentPosition: segment?.position ?? 0, currentMetering })
    },
    setCall(isOn) {
      inCall = isOn
      if (isOn && os === 'ios' && audio.segment) audio.segment.isDead = true
      if (audio.isWatching) onInterruption(isOn ? 'began' : 'ended')
    },
    playToEnd(duration) {
      onPlayed({ duration, currentPosition: duration })
      onPlayEnd({ duration, currentPosition: duration })
    },

    callWatcher: {
      startWatching: () => (audio.isWatching = true),
      stopWatching: () => (audio.isWatching = false),
      onInterruption: (listener) => (onInterruption = listener),
    },

    createSound: () => ({
      setSubscriptionDuration() {},
      addRecordBackListener: (listener) => (onTick = listener),
      addPlayBackListener: (listener) => (onPlayed = listener),
      addPlaybackEndListener: (listener) => (onPlayEnd = listener),
      async startRecorder(path, options, metering) {
        if (os === 'ios' && inCall) throw new Error('Audio session setup failed')
        fs.writeFileSync(path, '')
        audio.segment = { path, options, metering, position: 0 }
        timerRuns = true
      },
      async stopRecorder() {
        audio.segment = undefined
        if (audio.stopFails) throw new Error('stop failed.')
        timerRuns = false
      },
      async startPlayer(path) {
        fs.accessSync(path)
        audio.playing = { path, position: 0 }
      },
      async seekToPlayer(position) {
        if (!audio.playing) throw new Error('No player instance')
        audio.playing.position = position
      },
      stopPlayer: async () => (audio.playing = undefined),
    }),
  }
  return audio
}
