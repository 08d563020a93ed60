import { EARTHWORK, FINISHING, FOUNDATION, FRAME, STEEL, type Phase } from './phases'

export interface SiteStory {
  phases: Phase[]
  place: string
  foreman: string
  crew: string[]
  office: string[]
  /** On the roster, but has signed nothing. */
  newcomers: string[]
  /** In working days. */
  trainsEvery: number
  /** What the latest reports should find here. */
  planted: 'recurring' | 'rising' | 'silent'
}

/** In the order of `DEMO_MANAGERS`. */
export const SITE_STORIES: SiteStory[] = [
  {
    phases: [EARTHWORK, FOUNDATION, FRAME],
    place: '정문 앞 조회장',
    foreman: '강병철',
    crew: ['김민수', '이성호', '최영길', '윤재덕', '송미경', 'Nguyễn Văn Đức', '王伟'],
    office: ['서하윤'],
    newcomers: ['배준서'],
    trainsEvery: 10,
    planted: 'recurring',
  },
  {
    phases: [FRAME, FINISHING],
    place: '1층 로비',
    foreman: '조만석',
    crew: ['박동현', '임상규', '한정숙', '신기태', '문종원', 'Trần Thị Mai', 'Азиз Каримов'],
    office: ['권나래', '홍지훈'],
    newcomers: [],
    trainsEvery: 11,
    planted: 'rising',
  },
  {
    phases: [FOUNDATION, STEEL],
    place: '현장 사무실 앞',
    foreman: '황인구',
    crew: ['장석진', '노경태', '유창민', '남기훈', '李强', 'Phạm Minh Tuấn'],
    office: ['전소희'],
    newcomers: [],
    trainsEvery: 16,
    planted: 'silent',
  },
]
