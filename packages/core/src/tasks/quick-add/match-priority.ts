import { getText, type Match, type MatchContext } from './match-context.ts';

const PRIORITIES_BY_TEXT = new Map(
  Object.entries({ '!1': 1, '!2': 2, '!3': 3, '!low': 1, '!med': 2, '!medium': 2, '!high': 3 }),
);

export function matchPriority(context: MatchContext, index: number): Match<number> | null {
  const priority = PRIORITIES_BY_TEXT.get(getText(context, index));
  return priority ? { value: priority, endIndex: index + 1 } : null;
}
