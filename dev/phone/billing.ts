import { Alert } from 'react-native'
import type { Billing } from '../../src/global/services/billing'
import type { KeyValueStorage } from '../../src/global/services/phone'
import { type Answer, createStandInBilling } from '../billing/standInBilling'

const APPROVAL_SECONDS = 30

export function createPhoneBilling(storage: KeyValueStorage): Billing {
  const billing = createStandInBilling({ storage, ask })

  async function ask(storeId: string): Promise<Answer> {
    const answer = await new Promise<Answer>((resolve) =>
      Alert.alert(
        `Test payment: ${storeId}`,
        `No money moves. A pending payment is approved after ${APPROVAL_SECONDS} seconds.`,
        [
          { text: 'Stay pending', onPress: () => resolve('pending') },
          { text: 'Decline', onPress: () => resolve('decline') },
          { text: 'Pay', onPress: () => resolve('succeed') },
        ],
        { cancelable: true, onDismiss: () => resolve('cancel') },
      ),
    )
    if (answer === 'pending') {
      setTimeout(() => void billing.settlePending(true), APPROVAL_SECONDS * 1000)
    }
    return answer
  }

  return billing
}
