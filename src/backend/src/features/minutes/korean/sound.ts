// Syllables are handled as their Unicode jamo: an initial, a vowel, and perhaps a final.
const part = (index: number) => (syllables: string) => [...syllables].map((syllable) => syllable.normalize('NFD').charAt(index)).join('')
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
  return [...text.normalize('NFD')].map((jamo) => GROUP_OF.get(jamo)?.charAt(0) ?? jamo).join('').normalize('NFC')
}

const MISHEARD_SHARE = 0.06

export function mishear(text: string, random: () => number): string {
  return [...text.normalize('NFD')]
    .map((jamo) => {
      const group = GROUP_OF.get(jamo)
      return group && random() < MISHEARD_SHARE ? group.charAt(random() * group.length) : jamo
    })
    .join('')
    .normalize('NFC')
}
