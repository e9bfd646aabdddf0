import {
  autocompletion,
  type Completion,
  type CompletionContext,
  type CompletionResult,
} from '@codemirror/autocomplete';
import type { Extension } from '@codemirror/state';
import { tooltips, type EditorView } from '@codemirror/view';
import type { EditorActions } from '../editor-protocol';

/** Completes the link, and replaces the rest of its title when it is already closed. */
function applyTitle(view: EditorView, { label }: Completion, from: number, to: number): void {
  const [remainder = ''] = /^[^[\]]*\]\]/.exec(view.state.sliceDoc(to, view.state.doc.lineAt(to).to)) ?? [];
  const insert = `${label}]]`;
  view.dispatch({
    changes: { from, to: to + remainder.length, insert },
    selection: { anchor: from + insert.length },
    userEvent: 'input.complete',
  });
}

async function completeTitle(
  context: CompletionContext,
  actions: EditorActions,
): Promise<CompletionResult | null> {
  const match = context.matchBefore(/\[\[[^[\]|]*/);
  if (match === null) {
    return null;
  }
  const titles = await actions.suggestTitles(match.text.slice('[['.length));
  const options = titles.map((label) => ({ label, apply: applyTitle }));
  return { from: match.from + '[['.length, options, filter: false };
}

async function completeTag(
  context: CompletionContext,
  actions: EditorActions,
): Promise<CompletionResult | null> {
  const word = context.matchBefore(/\S+/);
  if (word === null || !word.text.startsWith('#')) {
    return null;
  }
  const canBeHeading = word.text === '#' && word.from === context.state.doc.lineAt(word.from).from;
  if (canBeHeading && !context.explicit) {
    return null;
  }
  const typedTag = word.text.slice(1).toLowerCase();
  // The partly typed tag is itself saved as a tag, so an exact match is left out.
  const tags = (await actions.listTags()).filter((tag) => tag !== typedTag && tag.startsWith(typedTag));
  const options = tags.map((tag) => ({
    label: `#${tag}`,
    apply: tag.includes(' ') ? `#${tag}# ` : `#${tag} `,
  }));
  return { from: word.from, options, filter: false };
}

export function completeLinksAndTags(getActions: () => EditorActions): Extension {
  return [
    autocompletion({
      override: [
        (context) => completeTitle(context, getActions()),
        (context) => completeTag(context, getActions()),
      ],
      icons: false,
      // Enter after a complete "#work" must start a new line, and not choose "#workout".
      selectOnOpen: false,
    }),
    tooltips({ tooltipSpace: (view) => view.dom.getBoundingClientRect() }),
  ];
}
