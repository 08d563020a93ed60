import type { Language } from '@musarok/domain/language'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { LANGUAGE_KEY } from '../../../../src/mobile/src/features/session/keys'
import { PREFIXES } from '../../localData'
import { simulate, simulator } from '../../simulator'
import { Choice } from '../controls'
import { restartApp } from '../phoneApp'

function switchLanguage(language: Language): void {
  // A language chosen inside the app would win over the system's.
  localStorage.removeItem(PREFIXES.storage + LANGUAGE_KEY)
  simulate({ language })
  restartApp()
}

export function DisplayPanel(): ReactNode {
  const { language, width, textScale } = useStore(simulator)
  return (
    <>
      <Choice
        label="Language"
        options={[
          ['ko', '한국어'],
          ['en', 'English'],
        ]}
        value={language}
        onChange={switchLanguage}
      />
      <Choice
        label="Width"
        options={[
          [320, '320'],
          [390, '390'],
          [430, '430'],
        ]}
        value={width}
        onChange={(width) => simulate({ width })}
      />
      <Choice
        label="Text size"
        options={[
          [1, '100%'],
          [2, '200%'],
        ]}
        value={textScale}
        onChange={(textScale) => simulate({ textScale })}
      />
    </>
  )
}
