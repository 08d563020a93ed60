import type { Language } from '@musarok/domain/language'
import type { TimedSentence } from '@musarok/domain/minutes/transcript'
import type { Word } from './recogniser'

/** A sentence is doubtful below this mean log-probability, or with one unsure word. */
const SURE_SENTENCE = -0.4
/** Two in three words below this are misheard. */
const SURE_WORD = -0.7
/** Below this it is no sentence at all, but a clank or a cough. */
const LEAST_SENTENCE = -1.5
/** Any pause this long ends a sentence. */
const LONG_PAUSE_SECONDS = 3
const SHORT_PAUSE_SECONDS = 0.2

// The recogniser sometimes writes a whole window without punctuation. Korean shows a sentence's
// end in its last word: some endings always close one, and others do in front of a pause.
const CLOSING_ENDING =
  /(니다|[습십]니까|[합읍갑봅맙줍씁]시다|십시오|세요|[어아에예해돼네게]요|거든요)$/
const PAUSING_ENDING = /((?<![필중주개소수강])요|죠|[합입됩]니까|[한된는있없했었았겠]다)$/

/** The credits of the subtitled videos that Whisper learnt from, which it writes over noise. */
const SUBTITLE_CREDIT =
  /시청해 ?주셔서|구독.{0,6}좋아요|좋아요.{0,6}구독|뉴스 [가-힣]{3}입니다|자막 ?(제공|제작)|다음 영상에서 (만나|뵙)|thank(s| you) for watching[.!]*$|subtitles by|(please|like and) subscribe/i

export function endsSentence(text: string): boolean {
  return /[.?!]$/.test(text) && !/\b(Mrs?|Ms|Dr|St)\.$/.test(text)
}

function lacksFullStop(word: Word, pause: number, language: Language): boolean {
  if (/\p{P}$/u.test(word.text)) return false
  return (
    language === 'ko' &&
    (CLOSING_ENDING.test(word.text) ||
      (pause >= SHORT_PAUSE_SECONDS && PAUSING_ENDING.test(word.text)))
  )
}

function confidenceOf(words: Word[]): number {
  const letters = words.reduce((sum, { text }) => sum + text.length, 0)
  const weighted = words.reduce(
    (sum, { text, logProbability }) => sum + text.length * logProbability,
    0
  )
  return weighted / letters
}

/** A word of one letter is mostly a filler, unless it is a Korean "not". */
const isUnsure = ({ text, logProbability }: Word): boolean =>
  logProbability < SURE_WORD && /\p{L}{2}|\p{N}|^[안못]$/u.test(text)

function sentenceOf(words: Word[], nextStart: number): TimedSentence {
  return {
    text: words.map(({ text }) => text).join(' '),
    start: words[0]!.start,
    end: Math.min(words.at(-1)!.end, nextStart),
    doubtful: confidenceOf(words) < SURE_SENTENCE || words.some(isUnsure),
  }
}

/** Groups words, which are in order of time, into sentences. */
export function sentencesFrom(words: Word[], language: Language): TimedSentence[] {
  const sentences: TimedSentence[] = []
  let open: Word[] = []
  words.forEach((word, index) => {
    const nextStart = words[index + 1]?.start ?? Infinity
    const pause = nextStart - word.end
    const text = lacksFullStop(word, pause, language) ? `${word.text}.` : word.text
    open.push({ ...word, text })
    if (!endsSentence(text) && pause < LONG_PAUSE_SECONDS) return
    if (confidenceOf(open) >= LEAST_SENTENCE) sentences.push(sentenceOf(open, nextStart))
    open = []
  })
  return sentences.filter(({ text }) => /[\p{L}\p{N}]/u.test(text) && !SUBTITLE_CREDIT.test(text))
}
