export async function registerAssignmentRoutes() {}
