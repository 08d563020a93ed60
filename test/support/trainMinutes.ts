import { builtInWriter } from '@musarok/backend/features/minutes/builtIn/builtInWriter'

/** Training takes half a minute on a new machine, so it is done and cached before any test waits. */
export default () => builtInWriter.prepare()
