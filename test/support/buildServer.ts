export { buildServer as default } from '../../bench/support/serverProcess'
