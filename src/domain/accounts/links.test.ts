import fc from 'fast-check'
import { expect, test } from 'vitest'
import { kakaoOutcomeIn, kakaoReturnLink, pastedInviteSchema } from './links'

const tokens = fc.stringMatching(/^[\w-]{8,43}$/)

test('an invite is the same however it is pasted', () => {
  fc.assert(
    fc.property(tokens, (token) => {
      const pastings = [
        token,
        ` ${token.slice(0, 4)} ${token.slice(4)}\u200b\n`,
        `musarok://invite/${token}`,
        `https://musarok.example/invite/${token}/?from=talk#top`,
        `[한빛건설] 초대합니다.\nhttps://musarok.example/invite/${token}를 눌러 주세요.`,
      ]
      for (const pasted of pastings) expect(pastedInviteSchema.parse(pasted)).toBe(token)
    })
  )
})

test("Kakao's outcome reaches its starter, and only that", () => {
  const outcomes = fc.oneof(fc.record({ ticket: tokens }), fc.record({ error: tokens }))
  fc.assert(
    fc.property(outcomes, (outcome) => {
      expect(kakaoOutcomeIn('app', kakaoReturnLink('app', outcome))).toEqual(outcome)
      expect(kakaoOutcomeIn('website', kakaoReturnLink('website', outcome))).toEqual(outcome)
      expect(kakaoOutcomeIn('app', kakaoReturnLink('website', outcome))).toBeUndefined()
    })
  )
})
