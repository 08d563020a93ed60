import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native'

/** Tells when a call takes the microphone, which the recorder library does not. */
export interface Spec extends TurboModule {
  /** Both can be repeated. Only changes between the two are reported. */
  startWatching(): void
  stopWatching(): void
  /** `began` or `ended`. */
  readonly onInterruption: CodegenTypes.EventEmitter<string>
}

export default TurboModuleRegistry.getEnforcing<Spec>('CallWatcher')
