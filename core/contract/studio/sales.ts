export const saleRoutes = {}
