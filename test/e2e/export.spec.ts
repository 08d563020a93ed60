import { finalizeDocument } from '@musarok/domain/documents/routes'
import { attachPhoto, hazardRow, newFilledDraft } from '../support/documents'
import { newSupervisor } from '../support/fixtures'
import { openWorkbook } from '../support/forms'
import { sign } from '../support/signing'
import { expect, test } from './support/test'

const MEETING = {
  fields: { workSummary: 'Dismantle the east scaffold', instructions: 'Break at ten' },
  hazards: [hazardRow('Fall from the third lift', 'Clip on before stepping out')],
}

async function finalMeeting(member) {
  const { id } = await newFilledDraft(member, MEETING)
  for (const name of ['김민수', 'Nguyễn Văn Đức']) await sign(member, id, { name })
  for (const caption of ['Briefing', 'Harness check']) await attachPhoto(member, id, { caption })
  return member.call(finalizeDocument, { params: { id } })
}

test('check 6: a final meeting with two photos leaves as an .xlsx with its fields and signers', async ({
  phone,
  server,
}) => {
  const member = await newSupervisor(server)
  await finalMeeting(member)
  await phone.open(member)
  await phone.button(/^Dismantle the east scaffold/).click()

  const { name, bytes } = await phone.sharedFile(() => phone.button('Export').click())

  expect(name).toMatch(/_Toolbox meeting minutes_성수동 현장_No\. 1\.xlsx$/)
  const { text, images } = await openWorkbook(bytes)
  const { hazard, countermeasure } = MEETING.hazards[0]
  for (const said of [
    ...Object.values(MEETING.fields),
    hazard,
    countermeasure,
    '김민수',
    'Nguyễn Văn Đức',
    'Harness check',
  ])
    expect(text).toContain(said)
  expect(images('jpeg')).toHaveLength(2)
  expect(images('png')).toHaveLength(2)
})
