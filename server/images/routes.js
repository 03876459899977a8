export async function imageRoutes() {}
