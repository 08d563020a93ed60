import { koreanWords } from './words'

export const SURNAME =
  '(?:남궁|선우|제갈|황보|독고|사공|서문|[김이박최정강조윤장임한오서신권황안송류유전홍고문양손배백허남심노하곽성차주우구민나진지엄채원천방공현함변염여추도소석선설마길연위표명기반라왕금옥육인맹제모탁국어은편용예경봉사부가복태목형피두감음빈동온호범좌팽승간상시갈단견당])'
export const TITLE =
  '(?:관리자|감독자|감독관|소장|반장|팀장|과장|차장|부장|대리|주임|계장|실장|조장|직장|기장|공장장|점장|센터장|원장|이사|대표|기사|위원|강사|교관|교수|박사|노무사|간호사|치료사|상담사|지도사|기술사|영양사|소방장|소방위|소방교|매니저|책임|선임|담당자?|선생)'
const AFTER_NAME =
  '(?:입니[다더]|이?라고|이?라꼬|이었습니다|였습니다|이에요|예요|이?고요?|이?구요|이?래요|인데요?|이?올시다|이[다야여유요]|[다야여유요]|님\\S*|씨\\S*|으?[로루]|[이가은는])'
const NAME = new RegExp(
  `^(${SURNAME}[가-힣]{2})${AFTER_NAME}?$|^(${SURNAME}[가-힣]{1,3}?)(?:입니다|이라고|이에요)$`
)
const TITLED = new RegExp(`^([가-힣]*${TITLE})(?:님\\S*|${AFTER_NAME}|인|께서)?$`)

/** The name in a clause that introduces the instructor, after the title that was said beside it. */
export function instructorLine(text: string): string {
  const words = koreanWords(text)
  const titleAt = (index: number): string | undefined => TITLED.exec(words[index]?.text ?? '')?.[1]
  const candidates = words.flatMap((word, index) => {
    const [, usual, unusual] = NAME.exec(word.text) ?? []
    const name = usual ?? unusual
    if (!name || word.known || titleAt(index) || /(?:에서|[는을를팀]|니다)$/.test(name)) return []
    const title = titleAt(index - 1) ?? titleAt(index + 1)
    const introduced =
      word.text.length > name.length + 1 ||
      /^(?:님|씨|입니|이?라고)/.test(words[index + 1]?.text ?? '')
    return [
      {
        name,
        title,
        weight: 2 * Number(title !== undefined) + 3 * Number(introduced) + Number(word.mark !== ''),
      },
    ]
  })
  const chosen = candidates.sort((a, b) => a.weight - b.weight).at(-1)
  if (!chosen?.weight) return ''
  return chosen.title && !/^(?:선생|강사)$/.test(chosen.title)
    ? `${chosen.name} ${chosen.title}`
    : chosen.name
}
