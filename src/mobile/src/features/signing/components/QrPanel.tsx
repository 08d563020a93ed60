import Clock from 'lucide-react-native/icons/clock'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'
import { AppText } from '../../../components/AppText'
import { Column } from '../../../components/layout'
import { ErrorNotice, Notice } from '../../../components/Notice'
import { colors, radius, space } from '../../../components/theme'
import { useOnline } from '../../../device/useOnline'
import { UploadState } from '../../outbox/components/UploadState'
import { useIsOnServer } from '../../outbox/hooks'
import { useFormat } from '../../session/hooks'
import type { SignSession } from '../api/signSession'
import { useScreenKeptOn } from '../useScreenKeptOn'

/** The rest is for the first names of the list. */
const SHARE_OF_HEIGHT = 0.38

interface Props {
  documentId: string
  session: SignSession
}

/** The QR code, or in its place the reason why there is none. */
export function QrPanel({ documentId, session }: Props): ReactNode {
  const { t } = useTranslation(['signing', 'common'])
  const format = useFormat()
  const isOnline = useOnline()
  const isOnServer = useIsOnServer(documentId)
  const { width, height } = useWindowDimensions()
  const size = Math.floor(Math.min(width - 2 * space.xxl, height * SHARE_OF_HEIGHT))
  const { opened, state, secondsLeft, error } = session
  const reopen = { onPress: session.reopen, busy: session.isOpening }

  if (!isOnline)
    return (
      <Notice
        tone="warning"
        icon={CloudOff}
        title={t('qr.offline.title')}
        message={t('qr.offline.message')}
      />
    )
  if (!opened && error)
    return <ErrorNotice error={error} action={{ ...reopen, label: t('common:retry') }} />

  if (!opened) {
    return (
      <>
        <Column centered style={[styles.waiting, { minHeight: size }]}>
          <ActivityIndicator color={colors.accent} aria-label={t('common:loading')} />
          <AppText variant="muted" align="center">
            {t(isOnServer ? 'qr.opening' : 'qr.waitingForDocument')}
          </AppText>
        </Column>
        {!isOnServer && <UploadState documentId={documentId} />}
      </>
    )
  }

  return (
    <>
      {state === 'open' ? (
        <Column gap="none" style={styles.code}>
          <Code url={opened.url} size={size} />
          <AppText variant="strong" align="center">
            {t('qr.scan')}
          </AppText>
          <AppText variant="muted" align="center">
            {secondsLeft === undefined
              ? ' '
              : t('qr.timeLeft', { time: format.duration(Math.ceil(secondsLeft / 60) * 60) })}
          </AppText>
        </Column>
      ) : (
        <Notice
          tone="warning"
          icon={state === 'expired' ? Clock : Lock}
          title={t(`qr.${state}`)}
          message={t('qr.signaturesKept')}
          action={{ ...reopen, label: t('qr.reopen') }}
        />
      )}
      <ErrorNotice error={error} />
    </>
  )
}

function Code({ url, size }: { url: string; size: number }): ReactNode {
  const { t } = useTranslation('signing')
  useScreenKeptOn()

  return (
    <View accessible role="img" aria-label={t('qr.code')} style={styles.quietZone}>
      <QRCode value={url} size={size} />
    </View>
  )
}

const styles = StyleSheet.create({
  code: { alignItems: 'center' },
  quietZone: { paddingTop: space.xs, paddingBottom: space.lg },
  waiting: {
    flexGrow: 0,
    padding: space.xl,
    borderRadius: radius.card,
    backgroundColor: colors.strip,
  },
})
