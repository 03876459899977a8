export async function linkRoutes() {}
