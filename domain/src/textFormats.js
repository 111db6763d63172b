/** `Ava`, `Ava and Ben`, `Ava, Ben and Chloe` */
export function formatList(texts) {
  return texts.length <= 1
    ? texts.join('')
    : `${texts.slice(0, -1).join(', ')} and ${texts.at(-1)}`;
}

/** `1 lesson`, `3 lessons` */
export function formatCount(count, singularNoun) {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}
