export { default as accounts } from './accounts.json'
export { default as common } from './common.json'
export { default as exporting } from './exporting.json'
export { default as home } from './home.json'
