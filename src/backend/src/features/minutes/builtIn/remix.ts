import type { Language } from '@musarok/domain/language'
import { TOKENISERS } from '../cues'
import { withParticle } from '../korean/standard'
import { shuffled } from '../learning/linear'
import type { CorpusClause, CorpusMeeting } from './corpus'

const COUNTS = {
  ko: [
    '첫째, 둘째, 셋째, 넷째, 다섯째,',
    '하나, 둘, 셋, 넷, 다섯,',
    '1번, 2번, 3번, 4번, 5번,',
    '먼저 그리고 또 그다음은 마지막으로',
  ],
  en: [
    'One, Two, Three, Four, Five,',
    'First, Second, Third, Fourth, Fifth,',
    'So And Then Also And',
  ],
}

const RECALLS: Record<Language, (word: string, chance: number) => string> = {
  ko: (word) => withParticle(word, '은'),
  en: (word, chance) => `${chance < 0.5 ? 'For the' : 'The'} ${word},`,
}

/**
 * The same meeting as a leader would hold it who lists every hazard first and answers them later.
 * Few written meetings do, and position alone cannot pair them.
 */
export function listedFirst(
  { type, clauses }: CorpusMeeting,
  language: Language,
  random: () => number
): CorpusMeeting {
  const pick = <Item>(items: Item[]): Item | undefined => items[Math.floor(random() * items.length)]
  const sentence = (run: CorpusClause[], opening = ''): CorpusClause[] =>
    run.map((clause, index) => {
      const opened =
        index === 0 && opening
          ? `${opening} ${clause.text.replace(/^(?:and|so|then|그리고) /i, '').replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase())}`
          : clause.text
      return { ...clause, text: index === run.length - 1 ? opened.replace(/[,.?]?$/, '.') : opened }
    })
  const about = (hazard: string, role: string): CorpusClause[] =>
    clauses.filter((clause) => clause.hazard === hazard && clause.role === role).slice(0, 2)

  const numbers = [...new Set(clauses.flatMap(({ hazard }) => hazard ?? []))]
  const counts = pick([...COUNTS[language], ''])?.split(' ') ?? []
  const hazards = numbers.flatMap((number, index) =>
    sentence(about(number, 'hazard'), counts[index])
  )
  const byNumber = random() < 0.25 && counts[0]?.endsWith(',')
  const answers = (random() < 0.6 ? numbers : shuffled(numbers, random)).flatMap((number) => {
    const things = about(number, 'hazard')
      .flatMap(({ text }) => TOKENISERS[language](text))
      .filter(({ category }) => category && category !== 'time')
    const thing = pick(things)
    const recall =
      thing &&
      RECALLS[language](
        language === 'ko' ? thing.stems.join('') : thing.text.toLowerCase(),
        random()
      )
    return sentence(
      about(number, 'countermeasure'),
      byNumber ? counts[numbers.indexOf(number)] : recall
    )
  })

  const rest = clauses.filter(({ hazard }) => !hazard)
  return {
    type,
    clauses: rest.toSpliced(
      clauses.findIndex(({ hazard }) => hazard),
      0,
      ...hazards,
      ...answers
    ),
  }
}
