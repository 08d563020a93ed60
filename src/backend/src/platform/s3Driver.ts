import { S3Driver } from 'flydrive/drivers/s3'
import type { PlatformSettings } from './settings'

/** A download holds its connection for as long as the user takes, and must not hold up uploads. */
const AGENT = { keepAlive: true, maxSockets: Infinity }

export function createS3Driver(settings: PlatformSettings, bucket: string): S3Driver {
  return new S3Driver({
    bucket,
    region: settings.S3_REGION,
    endpoint: settings.S3_ENDPOINT,
    forcePathStyle: !!settings.S3_ENDPOINT,
    // Left out, they would be looked for in the home folder and on the network.
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
    visibility: 'private',
    // Many stores refuse ACLs and the SDK's trailing checksums.
    supportsACL: false,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 5_000,
      socketTimeout: 60_000,
      httpAgent: AGENT,
      httpsAgent: AGENT,
    },
  })
}
