export function restrictScreens(permission, screens) {
  return screens.map(screen => ({...screen, permission}));
}
