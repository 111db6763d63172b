export async function registerReminderRoutes() {}
