export function CancelTodayButton() {
  return null;
}
