export default {
  receipt: {
    subject: 'Your receipt for {{name}} (no. {{number}})',
    heading: 'Thank you',
    credits_one: 'Your credit is in your wallet, ready for your next ride.',
    credits_other: 'Your {{count}} credits are in your wallet, ready for your next ride.',
    membership: 'Your membership is in your wallet. Ride as often as you like.',
    number: 'Receipt no.',
    date: 'Date',
    item: 'Item',
    amount: 'Amount',
    paidWith: 'Payment',
    validUntil: 'Valid until',
    note: 'Valid only at this studio. Keep this e-mail as your receipt.',
    sandbox: 'This was a test purchase. Nothing was charged.',
  },
}
