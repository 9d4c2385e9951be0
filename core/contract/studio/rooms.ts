export const roomRoutes = {}
