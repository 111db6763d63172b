export async function seedClosures() {}
