import { TurboModuleRegistry, type TurboModule } from 'react-native'

export interface Spec extends TurboModule {
  /** While true, the screen neither dims nor locks by itself. */
  setKeptOn(isKeptOn: boolean): void
}

export default TurboModuleRegistry.getEnforcing<Spec>('Display')
