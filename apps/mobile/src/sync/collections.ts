export function splitIntoChunks<Element>(elements: readonly Element[], chunkSize: number): Element[][] {
  return Array.from({ length: Math.ceil(elements.length / chunkSize) }, (_, index) =>
    elements.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Compares by identity, and keeps the order of `elements`. */
export function subtractElements<Element>(
  elements: readonly Element[],
  excludedElements: Iterable<Element>,
): Element[] {
  const excludedSet = new Set(excludedElements);
  return elements.filter((element) => !excludedSet.has(element));
}

/** Returns both arrays from the first index at which they differ by identity. */
export function removeCommonPrefix<Element>(
  first: readonly Element[],
  second: readonly Element[],
): [Element[], Element[]] {
  const maxLength = Math.min(first.length, second.length);
  let length = 0;
  while (length < maxLength && first[length] === second[length]) length += 1;
  return [first.slice(length), second.slice(length)];
}

/** Compares by identity and order. */
export function hasSameElements<Element>(first: readonly Element[], second: readonly Element[]): boolean {
  return first.length === second.length && first.every((element, index) => element === second[index]);
}

/** Compares JSON values whose object keys are in the same order. */
export function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Replaces the elements of `oldElements` that `newElements` repeats, and appends the others. */
export function mergeById<Element extends { id: string }>(
  oldElements: Element[],
  newElements: Element[],
): Element[] {
  if (newElements.length === 0) return oldElements;
  const elementsById = new Map<string, Element>();
  for (const element of [...oldElements, ...newElements]) elementsById.set(element.id, element);
  return [...elementsById.values()];
}
