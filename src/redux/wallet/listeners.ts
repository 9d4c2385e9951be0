import type { Listen } from '../types'

export function listenForWallet(_listen: Listen): void {}
