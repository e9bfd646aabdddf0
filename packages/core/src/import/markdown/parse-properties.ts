import { isMap, isScalar, isSeq, parseDocument } from 'yaml';

/** Front matter values by lowercase key: a scalar, a list of scalars, or null for any other structure. */
export type Properties = Map<string, string | string[] | null>;

const KEY_LINE_PATTERN = /^([a-z]\w{0,99}\??):(?: (.+))?$/i;
const LIST_ITEM_PREFIX = '  - ';
// A quoted scalar without escapes, or a plain one without any character that is YAML syntax inside it.
const SIMPLE_SCALAR_PATTERN = /^"([^"\\\r]*)"$|^\w(?:[\w.,/+-]|[ :](?=\w))*$/;

function parseSimpleScalar(text: string): string | null {
  const match = SIMPLE_SCALAR_PATTERN.exec(text);
  return match === null ? null : (match[1] ?? text);
}

/**
 * Reads the flat `key: value` and `- item` lines that nearly all front matter consists of, many times
 * faster than the YAML parser. Returns null for anything else.
 */
export function parseSimpleProperties(yaml: string): Properties | null {
  const properties: Properties = new Map();
  let openList: { key: string; items: string[] } | null = null;
  for (const line of yaml.replace(/\n$/, '').split('\n')) {
    const item = line.startsWith(LIST_ITEM_PREFIX)
      ? parseSimpleScalar(line.slice(LIST_ITEM_PREFIX.length))
      : null;
    if (item !== null && openList !== null) {
      openList.items.push(item);
      properties.set(openList.key, openList.items);
      continue;
    }
    const [, name = '', valueText] = KEY_LINE_PATTERN.exec(line) ?? [];
    const key = name.toLowerCase();
    const value = valueText === undefined ? '' : parseSimpleScalar(valueText);
    if (key === '' || value === null || properties.has(key)) {
      return null;
    }
    properties.set(key, value);
    openList = valueText === undefined ? { key, items: [] } : null;
  }
  return properties;
}

function convertNode(node: unknown): string | string[] | null {
  if (isSeq(node)) {
    return node.items.every(isScalar) ? node.items.map(String) : null;
  }
  return isScalar(node) ? String(node) : null;
}

/** Returns null when `yaml` is neither a valid mapping nor blank. */
export function parseYamlProperties(yaml: string): Properties | null {
  // The failsafe schema keeps every scalar as written, so the title 1.10 does not become 1.1.
  const { contents, errors } = parseDocument(yaml, { schema: 'failsafe', prettyErrors: false });
  if (errors.length === 0 && isMap(contents)) {
    return new Map(contents.items.map(({ key, value }) => [String(key).toLowerCase(), convertNode(value)]));
  }
  return yaml.trim() === '' ? new Map() : null;
}
