export const noticeRoutes = {}
