import { isMap, isScalar, isSeq, parseDocument } from 'yaml';

// The YAML parser is synchronous, and slow enough for a longer block to freeze the UI.
const MAX_FRONT_MATTER_LENGTH = 64 * 1024;
const FRONT_MATTER_PATTERN = /^\s*---[ \t]*\r?\n((?:[^]*?\n)??)(?:---|\.\.\.)[ \t]*(?:\r?\n|$)/;

/** A scalar, a list of scalars, or null for any other structure. */
export type PropertyValue = string | string[] | null;

export interface MarkdownParts {
  /** The front matter's values by lowercase key. */
  properties: Map<string, PropertyValue>;
  /** The front matter as written, without its delimiters. */
  yaml: string;
  body: string;
}

function convertValue(node: unknown): PropertyValue {
  if (isSeq(node)) {
    return node.items.every(isScalar) ? node.items.map(String) : null;
  }
  return isScalar(node) ? String(node) : null;
}

/** Splits YAML front matter from `text`. Invalid front matter stays in the body. */
export function splitFrontMatter(text: string): MarkdownParts {
  const [frontMatter, yaml = ''] = FRONT_MATTER_PATTERN.exec(text) ?? [];
  const properties = new Map<string, PropertyValue>();
  if (frontMatter === undefined || yaml.length > MAX_FRONT_MATTER_LENGTH) {
    return { properties, yaml: '', body: text };
  }
  // The failsafe schema keeps every scalar as written, so the title 1.10 does not become 1.1.
  const { contents, errors } = parseDocument(yaml, { schema: 'failsafe', prettyErrors: false });
  if (errors.length > 0 || !(isMap(contents) || yaml.trim() === '')) {
    return { properties, yaml: '', body: text };
  }
  for (const { key, value } of isMap(contents) ? contents.items : []) {
    properties.set(String(key).toLowerCase(), convertValue(value));
  }
  return { properties, yaml, body: text.slice(frontMatter.length) };
}
