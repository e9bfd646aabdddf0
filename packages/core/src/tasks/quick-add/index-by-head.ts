import { getHead, type Match, type MatchContext, type Matcher } from './match-context.ts';

/**
 * Indexes grammar rules by the symbols in their space-separated `heads` (see Word.head), in their given
 * order. A word then runs only the matchers that can begin with it, and most title words run none.
 */
export function indexByHead<Rule extends { heads: string }>(
  rules: readonly Rule[],
): ReadonlyMap<string, Rule[]> {
  const rulesByHead = new Map<string, Rule[]>();
  for (const rule of rules) {
    for (const head of rule.heads.split(' ')) {
      rulesByHead.set(head, [...(rulesByHead.get(head) ?? []), rule]);
    }
  }
  return rulesByHead;
}

/** Returns the first match of the rules for the word at `index`. */
export function matchByHead<Value>(
  context: MatchContext,
  index: number,
  rulesByHead: ReadonlyMap<string, { match: Matcher<Value> }[]>,
): Match<Value> | null {
  const rules = rulesByHead.get(getHead(context, index));
  if (rules === undefined) {
    return null;
  }
  for (const rule of rules) {
    const match = rule.match(context, index);
    if (match) {
      return match;
    }
  }
  return null;
}
