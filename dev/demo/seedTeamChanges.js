export async function seedTeamChanges() {}
