/** True when `name` contains every word of `search`, in any case and order. */
export function matchesSearch(name, search) {
  const words = search.toLowerCase().split(/\s+/);
  return words.every(word => name.toLowerCase().includes(word));
}
