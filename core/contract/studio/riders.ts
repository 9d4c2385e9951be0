export const riderRoutes = {}
