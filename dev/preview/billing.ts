export { default as SwitchPayment } from './panel/SwitchPayment'
export { default as SheetPayment } from './phone/SheetPayment'
export { billing } from './services/billing'
