export async function aiRoutes() {}
