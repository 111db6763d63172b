export function CoverageCallout() {
  return null;
}
