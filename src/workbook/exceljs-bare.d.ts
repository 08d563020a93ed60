declare module 'exceljs/dist/exceljs.bare.min.js' {
  import type { Workbook } from 'exceljs'
  const exceljs: { Workbook: typeof Workbook }
  export default exceljs
}
