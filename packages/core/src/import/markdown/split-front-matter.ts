import { parseSimpleProperties, parseYamlProperties, type Properties } from './parse-properties.ts';

// The YAML parser is synchronous, and slow enough for a longer block to freeze the UI.
const MAX_FRONT_MATTER_LENGTH = 64 * 1024;
const FRONT_MATTER_PATTERN = /^\s*---[ \t]*\r?\n((?:[^]*?\n)??)(?:---|\.\.\.)[ \t]*(?:\r?\n|$)/;

export interface MarkdownParts {
  properties: Properties;
  /** The front matter as written, without its delimiters. */
  yaml: string;
  body: string;
}

/** Splits YAML front matter from `text`. Invalid front matter stays in the body. */
export function splitFrontMatter(text: string): MarkdownParts {
  const [frontMatter, yaml = ''] = FRONT_MATTER_PATTERN.exec(text) ?? [];
  if (frontMatter !== undefined && yaml.length <= MAX_FRONT_MATTER_LENGTH) {
    const properties = parseSimpleProperties(yaml) ?? parseYamlProperties(yaml);
    if (properties !== null) {
      return { properties, yaml, body: text.slice(frontMatter.length) };
    }
  }
  return { properties: new Map(), yaml: '', body: text };
}
