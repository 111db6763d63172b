export async function seedAbsences() {}
