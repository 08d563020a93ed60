import { Refusal } from '@musarok/domain/api/errors'
import { APP_ID } from '@musarok/domain/brand'
import { getAppleAssociation, getAssetLinks, getServiceInfo } from '@musarok/domain/website/routes'
import type { Feature } from '../../feature'

export const website: Feature = {
  routes(api, { settings }) {
    api.handle(getServiceInfo, async () => ({
      hasKakao: !!settings.KAKAO_CLIENT_ID,
      usesOutsideAi: !!(settings.SPEECH_API_URL ?? settings.MINUTES_API_URL),
      operator: {
        name: settings.OPERATOR_NAME,
        representative: settings.OPERATOR_REPRESENTATIVE,
        registrationNumber: settings.OPERATOR_REGISTRATION_NUMBER,
        mailOrderNumber: settings.OPERATOR_MAIL_ORDER_NUMBER,
        address: settings.OPERATOR_ADDRESS,
        phone: settings.OPERATOR_PHONE,
        email: settings.OPERATOR_EMAIL,
        privacyOfficer: settings.OPERATOR_PRIVACY_OFFICER,
        processors: settings.OPERATOR_PROCESSORS,
      },
      stores: { appStore: settings.APP_STORE_URL, googlePlay: settings.GOOGLE_PLAY_URL },
    }))

    api.handle(getAssetLinks, async () => {
      if (!settings.ANDROID_CERT_FINGERPRINTS) throw new Refusal('not_found')
      const target = {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: settings.ANDROID_CERT_FINGERPRINTS,
      }
      return JSON.stringify([{ relation: ['delegate_permission/common.handle_all_urls'], target }])
    })

    api.handle(getAppleAssociation, async () => {
      if (!settings.APPLE_TEAM_ID) throw new Refusal('not_found')
      const app = {
        appIDs: [`${settings.APPLE_TEAM_ID}.${APP_ID}`],
        components: [{ '/': '/invite/*' }],
      }
      return JSON.stringify({ applinks: { details: [app] } })
    })
  },
}
