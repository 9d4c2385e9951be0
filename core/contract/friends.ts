export const friendRoutes = {}
