import { expect, test } from 'vitest'
import { glossaryOf } from './glossary'
import { siteTerms } from './siteTerms'

test("hints are the site's own terms, and not the words of every site", () => {
  const korean = siteTerms(
    ['갱폼 인양 작업 중 추락 위험', '갱폼에 수직보호망 설치, 작업 전 확인'],
    'ko'
  )
  expect(korean).toEqual(expect.arrayContaining(['갱폼', '수직보호망']))
  expect(korean).not.toContain('작업')
  expect(siteTerms(['Check the purlins before the MEWP moves'], 'en')).toEqual(
    expect.arrayContaining(['purlins', 'MEWP'])
  )
})

test('there are twenty at most, and none for a new site', () => {
  expect(siteTerms([...glossaryOf('ko').keys()], 'ko')).toHaveLength(20)
  expect(siteTerms([], 'ko')).toEqual([])
})
