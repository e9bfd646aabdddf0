const CODE_FENCE_PATTERN = /^[ \t>]*(`{3,}(?=[^`]*$)|~{3,})/;

/** Line indexes of a fenced code block, fences included. An unclosed block ends at the last line. */
export interface CodeBlock {
  firstIndex: number;
  lastIndex: number;
}

export function isCodeFence(line: string): boolean {
  return CODE_FENCE_PATTERN.test(line);
}

export function findCodeBlocks(lines: readonly string[]): CodeBlock[] {
  const blocks: CodeBlock[] = [];
  let openFence: string | null = null;
  let firstIndex = 0;
  for (const [index, line] of lines.entries()) {
    const fence = CODE_FENCE_PATTERN.exec(line)?.[1];
    if (fence !== undefined && openFence === null) {
      openFence = fence;
      firstIndex = index;
    } else if (openFence !== null && fence?.startsWith(openFence)) {
      openFence = null;
      blocks.push({ firstIndex, lastIndex: index });
    }
  }
  return openFence === null ? blocks : [...blocks, { firstIndex, lastIndex: lines.length - 1 }];
}

/** Returns the lines of `markdown`, with an empty string in place of each line of a code block. */
export function listProseLines(markdown: string): string[] {
  const lines = markdown.split('\n');
  const hasFence = markdown.includes('```') || markdown.includes('~~~');
  for (const { firstIndex, lastIndex } of hasFence ? findCodeBlocks(lines) : []) {
    lines.fill('', firstIndex, lastIndex + 1);
  }
  return lines;
}
