export { default as MarkdownEditor } from './dom/markdown-editor';
