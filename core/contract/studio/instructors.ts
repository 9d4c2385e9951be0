export const instructorRoutes = {}
