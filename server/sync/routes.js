export async function syncRoutes() {}
