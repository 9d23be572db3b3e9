export function getLineNumber(text: string, index: number): number {
  return text.slice(0, index).split('\n').length;
}

/** Text that is put together from parts of a source text and remembers where each came from. */
export class Excerpt {
  private readonly parts: string[] = [];
  private readonly sourceIndexes: number[] = [];

  constructor(private readonly source: string) {}

  appendRange(startIndex: number, endIndex: number): void {
    this.appendText(this.source.slice(startIndex, endIndex), startIndex);
  }

  /** Appends `text` that stands for the source at `sourceIndex`. */
  appendText(text: string, sourceIndex: number): void {
    this.parts.push(text);
    this.sourceIndexes.push(sourceIndex);
  }

  getText(): string {
    return this.parts.join('');
  }

  /** Converts a line and a column of the excerpt to a line of the source. All count from 1. */
  getSourceLine(line: number, column: number): number {
    const precedingLines = this.getText().split('\n', line - 1);
    let offset = precedingLines.reduce((sum, text) => sum + text.length + 1, column - 1);
    let partIndex = 0;
    while (partIndex < this.parts.length - 1 && offset >= this.parts[partIndex].length) {
      offset -= this.parts[partIndex++].length;
    }
    return getLineNumber(this.source, this.sourceIndexes[partIndex] + offset);
  }
}
