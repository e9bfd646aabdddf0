import { EditorView } from '@codemirror/view';
import type { CSSProperties } from 'react';
import type { Colors } from '../../../ui/theme';

export interface EditorAppearance {
  colors: Colors;
  isDark: boolean;
  /** In CSS pixels, with the system font scale applied. */
  fontSize: number;
}

/** Fills the parent and declares each theme color as a CSS variable, for example `--secondaryText`. */
export function getContainerStyle({ colors, isDark, fontSize }: EditorAppearance): CSSProperties {
  return {
    ...Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--${name}`, color])),
    position: 'absolute',
    inset: 0,
    color: colors.text,
    backgroundColor: colors.background,
    colorScheme: isDark ? 'dark' : 'light',
    fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
    fontSize,
    WebkitTextSizeAdjust: '100%',
    WebkitTapHighlightColor: 'transparent',
  };
}

function createIconMask(path: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke="black"
    stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round"><path d="${path}"/></svg>`;
  return `url("data:image/svg+xml,${encodeURIComponent(svg)}") center / 1em no-repeat`;
}

const monospace = { fontFamily: 'ui-monospace, Menlo, monospace', fontSize: '0.875em' };
const checkboxSquare = {
  content: '""',
  position: 'absolute',
  insetInlineStart: '16px',
  top: 'calc(50% - 0.6875em)',
  width: '1.375em',
  height: '1.375em',
  boxSizing: 'border-box',
};

export const editorTheme = EditorView.theme({
  '&': { height: '100%' },
  '&.cm-focused': { outline: 'none' },
  '.cm-scroller': { fontFamily: 'inherit', lineHeight: '1.5', overflowX: 'hidden', overflowY: 'auto' },
  '.cm-content': { padding: '4px 16px 96px', caretColor: 'var(--accent)' },
  '.cm-line': { padding: '2px 0' },
  '.cm-placeholder': { color: 'var(--secondaryText)' },
  '.cm-line[aria-current]': {
    backgroundColor: 'var(--accentSurface)',
    boxShadow: '-16px 0 var(--accentSurface), 16px 0 var(--accentSurface)',
  },

  '.md-heading': { fontWeight: '700', lineHeight: '1.3', paddingBlock: '6px 4px' },
  '.md-heading-1': { fontSize: '1.5em' },
  '.md-heading-2': { fontSize: '1.25em' },
  '.md-heading-3': { fontSize: '1.1em' },
  '.md-quote': {
    '--quote-padding': '12px',
    borderInlineStart: '3px solid var(--outline)',
    paddingInlineStart: 'var(--quote-padding)',
    color: 'var(--secondaryText)',
  },
  '.md-code-block': { ...monospace, backgroundColor: 'var(--fill)', paddingInline: '8px' },
  '.md-table-row': monospace,
  '.md-rule': { background: 'linear-gradient(var(--outline), var(--outline)) center / 100% 1px no-repeat' },

  // A hanging indent aligns the wrapped lines of an item with its first word.
  '.md-bullet, .md-numbered, .md-checklist': {
    '--marker-width': '1.5em',
    paddingInlineStart:
      'calc(var(--quote-padding, 0px) + var(--marker-width) + min(var(--indent-columns) * 0.4em, 40%))',
    textIndent: 'calc(-1 * var(--marker-width))',
  },
  '.md-checklist': { '--marker-width': '2em', paddingBlock: '10px' },
  '.md-list-marker': { display: 'inline-block', minWidth: 'var(--marker-width)', textIndent: '0' },
  '.md-checked': { color: 'var(--secondaryText)', textDecoration: 'line-through' },

  // Padding makes each control a 44 px target, and negative margins keep that out of the layout.
  '.md-checkbox, .md-task-link': {
    display: 'inline-block',
    position: 'relative',
    boxSizing: 'content-box',
    height: '1.5em',
    paddingBlock: '10px',
    marginBlock: '-10px',
    verticalAlign: 'top',
    cursor: 'pointer',
  },
  '.md-checkbox': {
    width: '1.75em',
    paddingInlineStart: '16px',
    marginInline: '-16px 0.25em',
  },
  '.md-checkbox::before': {
    ...checkboxSquare,
    border: '1.5px solid var(--outline)',
    borderRadius: '0.375em',
  },
  '.md-checkbox[aria-checked=true]::before': { border: 'none', backgroundColor: 'var(--accent)' },
  '.md-checkbox[aria-checked=true]::after': {
    ...checkboxSquare,
    backgroundColor: 'var(--onAccent)',
    WebkitMask: createIconMask('M20 6 9 17l-5-5'),
  },
  '.md-task-link': {
    width: '1.5em',
    paddingInlineEnd: '20px',
    marginInline: '2px -20px',
    backgroundColor: 'var(--accent)',
    WebkitMask: `${createIconMask('M7 7h10v10M7 17 17 7')} content-box`,
  },

  '.md-bold': { fontWeight: '700' },
  '.md-italic': { fontStyle: 'italic' },
  '.md-strikethrough': { textDecoration: 'line-through' },
  '.md-code': { ...monospace, backgroundColor: 'var(--fill)', borderRadius: '4px', padding: '1px 3px' },
  '.md-tag': { color: 'var(--accent)' },
  '.md-link': { color: 'var(--accent)' },
  '.md-link[role=link]': { textDecoration: 'underline', cursor: 'pointer' },
  // CodeMirror surrounds hidden markup with images, at which a line could break before punctuation.
  '.cm-line > span .cm-widgetBuffer': { display: 'none' },
  '.md-markup': { color: 'var(--secondaryText)', fontWeight: '400' },

  '.cm-tooltip.cm-tooltip-autocomplete': {
    overflow: 'hidden',
    border: '1px solid var(--border)',
    borderRadius: '14px',
    backgroundColor: 'var(--surface)',
    '& > ul': { fontFamily: 'inherit', maxWidth: '80vw', maxHeight: '12.5em' },
    '& > ul > li': { padding: '10px 16px', lineHeight: '1.5' },
    '& > ul > li[aria-selected]': { backgroundColor: 'var(--accentSurface)', color: 'var(--accent)' },
  },
});
