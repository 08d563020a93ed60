import { TurboModuleRegistry, type TurboModule } from 'react-native'

/** What Gradle or Xcode was told. The JavaScript bundle is the same for every server. */
export interface Spec extends TurboModule {
  /** `MUSAROK_HOST`. Only a debug build can be made without it. */
  getServerHost(): string
  getAppVersion(): string
}

export default TurboModuleRegistry.getEnforcing<Spec>('BuildSettings')
