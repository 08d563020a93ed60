import { COLORS } from '@musarok/domain/brand'
import type { ReactNode } from 'react'

const CREW_PLACES = [478, 526, 556, 586, 616, 646]

/** A site at sunrise, with its crew lined up for the meeting. */
export function Skyline(): ReactNode {
  return (
    <svg aria-hidden viewBox="0 0 1120 200" strokeLinejoin="round">
      <circle cx={562} cy={220} r={150} fill={COLORS.warningTint} />
      <path
        fill={COLORS.accentTint}
        d="M0 200v-50h60v-40h70v90M300 200v-64h76v64M730 200v-44h60v44M980 200V84h72v56h68v60"
      />
      <g fill="none" stroke={COLORS.accent} strokeWidth={2.5}>
        <path d="M170 200V40l8-34 8 34v160M170 200l16-20-16-20 16-20-16-20 16-20-16-20 16-20M110 40h260l-14 14H110zM120 40l58-34 140 34M186 54l17-14 17 14 17-14 17 14 17-14 17 14 17-14 17 14 17-14 17 14M300 54v34l-24 16h48l-24-16M264 104h72v8h-72zM116 54v16h28V54" />
        <path d="M810 200V64M858 200V64M906 200V64M954 200v-96M800 160h164M800 120h164M800 80h116M810 200l48-40M858 160l48-40M906 200l48-40M810 120l48-40" />
      </g>
      {CREW_PLACES.map((x, place) => (
        <g
          key={x}
          transform={`translate(${x} 200)`}
          fill={place === 0 ? COLORS.text : COLORS.accent}
        >
          <path d="M-11 0v-24a11 11 0 0 1 22 0V0zM-7-44a7 7 0 0 0 14 0zM-11-46v-3h3a8 8 0 0 1 16 0h3v3z" />
        </g>
      ))}
    </svg>
  )
}
