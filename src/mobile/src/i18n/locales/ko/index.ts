export { default as common } from './common.json'
export { default as outbox } from './outbox.json'
export { default as processing } from './processing.json'
export { default as recorder } from './recorder.json'
