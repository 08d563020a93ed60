export { default as common } from './common.json'
export { default as outbox } from './outbox.json'
