export const saleErrors = {
  store_id_taken: [409, 'Another product has that store id'],
  product_retired: [409, 'That product is no longer on sale'],
  buyer_deactivated: [409, 'Nothing can be sold to a deactivated account'],
  order_not_paid: [409, 'Only a paid order can be refunded'],
} as const
