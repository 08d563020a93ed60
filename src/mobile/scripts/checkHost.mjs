// Gradle and Xcode run this before a release, so that none is built without a server.
const HOST_NAME = /^([a-z0-9-]+\.)+[a-z][a-z0-9-]+$/
const RESERVED = /(^|\.)(example(\.(com|net|org))?|invalid|localhost|test)$/

const [host = ''] = process.argv.slice(2)

if (!HOST_NAME.test(host) || RESERVED.test(host)) {
  console.error(
    `error: MUSAROK_HOST is "${host}". A release needs your server's own host name, in lower ` +
      'case, with no https://, port or path. See docs/phones.md.'
  )
  process.exitCode = 1
}
