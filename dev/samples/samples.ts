import type { Language } from '@musarok/domain/language'

/** Synthetic meetings: written scripts, read by synthetic voices. Each key names an .ogg file here. */
export const SAMPLES = {
  'tbm-manhole-01': { title: 'Meeting: manhole', language: 'ko' },
  'tbm-scaffold-01': { title: 'Meeting: scaffolding', language: 'ko' },
  'tbm-excavation-01': { title: 'Meeting: excavation', language: 'ko' },
  'tbm-formwork-01': { title: 'Meeting: formwork', language: 'ko' },
  'tbm-lifting-01': { title: 'Meeting: lifting', language: 'ko' },
  'tbm-pouring-01': { title: 'Meeting: pouring concrete', language: 'ko' },
  'tbm-welding-01': { title: 'Meeting: welding', language: 'ko' },
  'training-fall-01': { title: 'Training: falls', language: 'ko' },
  'tbm-en-roofing-01': { title: 'Meeting: roofing', language: 'en' },
  'training-en-lockout-01': { title: 'Training: lockout', language: 'en' },
} satisfies Record<string, { title: string; language: Language }>

export type SampleName = keyof typeof SAMPLES

export function isSample(name: string): name is SampleName {
  return name in SAMPLES
}
