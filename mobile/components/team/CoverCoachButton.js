export function CoverCoachButton() {
  return null;
}
