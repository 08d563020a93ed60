import { oncePerLanguage } from '../dataFiles'
import { readCorpus } from './corpus'
import { train } from './training'

export const modelsOf = oncePerLanguage((language) => train(readCorpus(language), language))
