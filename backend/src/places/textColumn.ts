/** Strings joined into one, which a single `indexOf` scans far faster than a call for each. */
export interface TextColumn {
  text: string;
  /** The offset in `text` at which each string ends. */
  endOffsets: number[];
}

export function createTextColumn(strings: string[]): TextColumn {
  let offset = 0;
  return { text: strings.join(''), endOffsets: strings.map(({ length }) => (offset += length)) };
}

/** Returns the indexes of the strings in which an occurrence of non-empty `substring` starts. */
export function findMatchingRows({ text, endOffsets }: TextColumn, substring: string): number[] {
  const rowIndexes: number[] = [];
  let matchOffset = text.indexOf(substring);
  for (let rowIndex = 0; matchOffset !== -1; rowIndex++) {
    const endOffset = endOffsets[rowIndex] ?? text.length;
    if (matchOffset >= endOffset) continue;
    rowIndexes.push(rowIndex);
    matchOffset = text.indexOf(substring, endOffset);
  }
  return rowIndexes;
}
