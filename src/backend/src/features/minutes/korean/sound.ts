// Syllables are handled as their Unicode jamo: an initial, a vowel, and perhaps a final.
const part = (index: number) => (syllables: string) =>
  [...syllables].map((syllable) => syllable.normalize('NFD').charAt(index)).join('')
const [initials, vowels, finals] = [part(0), part(1), part(2)]

/** Sounds that a recogniser takes for each other. The first of each group stands for them all. */
const ALIKE = [
  ...['가까카', '다따타', '바빠파', '자짜차', '사싸'].map(initials),
  ...['에애예얘', '웨왜외', '오어', '요여', '우으', '이의위'].map(vowels),
  ...['안앙암', '악앆앜', '앋앗았앚앛앝', '압앞'].map(finals),
]
const GROUP_OF = new Map(ALIKE.flatMap((group) => [...group].map((jamo) => [jamo, group] as const)))

/** Text with each sound replaced by the one that stands for its group: 뿐전방 and 분전반 come out alike. */
export function blurred(text: string): string {
  return [...text.normalize('NFD')]
    .map((jamo) => GROUP_OF.get(jamo)?.charAt(0) ?? jamo)
    .join('')
    .normalize('NFC')
}

const MISHEARD_SHARE = 0.06

export function mishear(text: string, random: () => number): string {
  return [...text.normalize('NFD')]
    .map((jamo) => {
      if (jamo === ' ') return random() < 2 * MISHEARD_SHARE ? '' : jamo
      const group = GROUP_OF.get(jamo)
      return group && random() < MISHEARD_SHARE ? group.charAt(random() * group.length) : jamo
    })
    .join('')
    .normalize('NFC')
}

/** A final is heard as the next syllable's initial, so 하슬이 and 하스리 are the same sounds. */
const AS_INITIAL = new Map(
  [...finals('악앆안앋알암압앗았앚앛앜앝앞앟')].map((final, index) => [
    final,
    initials('가까나다라마바사싸자차카타파하').charAt(index),
  ])
)
const SILENT = initials('아')
const FAINT = initials('하') + vowels('으이')
const NEAR = [
  ...['나마라', '다자사'].map(initials),
  ...['아어와', '오우워', '어으여워', '어우', '의에애', '이에애외웨', '야아여예에'].map(vowels),
]
const NASALS = initials('나마') + finals('앙')

const STOPS = initials('가까카다따타바빠파자짜차')
const BREATH = initials('하')
/** Before most consonants, these finals all sound as ㄷ. Before a vowel, a final ㅎ is silent. */
const UNRELEASED = new RegExp(`[${finals('앗았앚앛앝')}](?=[^${initials('아사싸')}])`, 'g')
const UNBREATHED = new RegExp(`${finals('앟')}(?=${SILENT})`, 'g')

export function soundsOf(text: string): string {
  return [...text.normalize('NFD').replace(UNRELEASED, finals('앋')).replace(UNBREATHED, '')]
    .map((jamo) => (jamo === SILENT ? '' : (AS_INITIAL.get(jamo) ?? jamo)))
    .join('')
}

/** The sounds of a text, each as the one that stands for its group, whatever syllable it is in. */
export const blurredSounds = (text: string): string => soundsOf(blurred(text))

const SWAP_COSTS = new Map<number, number>()
const pairKey = (a: string, b: string): number => a.charCodeAt(0) * 256 + (b.charCodeAt(0) & 255)
for (const [groups, cost] of [
  [[vowels('아애야어에여예오와왜외요우워웨위유으의이')], 0.9],
  [NEAR, 0.6],
  // A final stop turns nasal before a nasal: 방독 마스크 is said 방동 마스크.
  [[initials('가') + finals('앙'), initials('바마')], 0.5],
  [[...ALIKE, NASALS], 0.3],
  [['에애', '웨왜외'].map(vowels), 0.1],
] as const) {
  for (const group of groups)
    for (const a of group) for (const b of group) SWAP_COSTS.set(pairKey(a, b), cost)
}

/** How unlikely a recogniser is to hear one sound for the other. */
export const swapCost = (a: string, b: string): number =>
  a === b ? 0 : (SWAP_COSTS.get(pairKey(a, b)) ?? 1.3)

/** How unlikely it is to add or lose a sound that follows `before`. */
export function gapCost(sound: string, before: string): number {
  // 탁하 is said as 타카, and 족기 as 조끼.
  const merges = sound === BREATH || swapCost(sound, before) < 0.5
  if (merges && before !== '' && STOPS.includes(before)) return 0.1
  return swapCost(sound, before) < 0.5 ? 0.3 : FAINT.includes(sound) ? 0.5 : 0.9
}
