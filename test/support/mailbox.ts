import { EventEmitter, once } from 'node:events'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailbox() {
  const messages = []
  const refusals = new Map()

  const arrivals = new EventEmitter()
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      const responseCode = refusals.get(address)
      refusals.delete(address)
      done(responseCode && Object.assign(new Error('Refused'), { responseCode }))
    },
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address)
      simpleParser(stream).then((mail) => {
        messages.push({ ...mail, recipients })
        recipients.forEach((address) => arrivals.emit(address, mail))
        done()
      }, done)
    },
  })
  const socket = smtp.listen(0, '127.0.0.1')
  await once(socket, 'listening')

  return {
    url: `smtp://127.0.0.1:${socket.address().port}`,
    to: (address: string) => messages.filter(({ recipients }) => recipients.includes(address)),
    /** The next mail to arrive for that address. */
    next: async (address: string) => (await once(arrivals, address))[0],
    refuseOnce: (address: string, responseCode: number) => refusals.set(address, responseCode),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  }
}
