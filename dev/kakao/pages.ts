import { COLORS, KAKAO_COLORS } from '@musarok/domain/brand'

/** The same at every start, so that one person can sign in again. It needs all 64 bits. */
const USUAL_ID = '4200000000000000123'

function page(content: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Kakao stand-in</title>
<style>
  body { max-width: 360px; margin: 48px auto; padding: 0 20px; font: 16px/1.5 system-ui; color: ${COLORS.text} }
  form, label { display: grid; gap: 4px }
  form { gap: 14px }
  input, button { min-height: 48px; padding: 0 12px; border: 1px solid ${COLORS.hairline}; border-radius: 10px; font: inherit }
  [value=agree] { background: ${KAKAO_COLORS.fill}; font-weight: 600 }
</style>
<h1>Kakao stand-in</h1>
${content}`
}

export const CONSENT_PAGE = page(`
<p>This runs on your machine. Another member number is another person.</p>
<form method="post">
  <label>Member number <input name="id" value="${USUAL_ID}" pattern="[1-9][0-9]*" required></label>
  <label>Nickname <input name="nickname" value="최민호"></label>
  <label>E-mail <input name="email" type="email"></label>
  <button name="answer" value="agree">Agree and continue</button>
  <button name="answer" value="cancel" formnovalidate>Cancel</button>
  <button name="answer" value="fail">Agree, then have Kakao fail</button>
</form>`)

export const errorPage = (code: string): string => page(`<p>The request is wrong: ${code}</p>`)
