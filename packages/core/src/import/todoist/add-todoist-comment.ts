import { type } from 'arktype';
import { describeOmittedAttachment } from '../import-warnings.ts';
import type { TaskDraft } from '../task-draft.ts';

const ATTACHMENT_START = '[[file';
const ATTACHMENT_END = ']]';

const attachmentSchema = type('string.json.parse').to({
  'file_name?': 'string | null',
  'url?': 'string | null',
});

/** Appends a comment to the notes of `draft`, with the name of its file or the address of its link preview. */
export function addParsedComment(
  draft: TaskDraft,
  { content, fileName, url }: { content: string; fileName?: string | null; url?: string | null },
): void {
  draft.paragraphs.push(content);
  if (fileName) {
    const warning = describeOmittedAttachment(fileName);
    draft.paragraphs.push(warning);
    draft.warnings.push(warning);
  } else if (url && !content.includes(url)) {
    draft.paragraphs.push(url);
  }
}

/** Appends a CSV comment to the notes of `draft`. It can end with `[[file {JSON}]]`: a file or a link preview. */
export function addTodoistComment(draft: TaskDraft, comment: string): void {
  const index = comment.endsWith(ATTACHMENT_END) ? comment.indexOf(ATTACHMENT_START) : -1;
  const attachment =
    index < 0
      ? null
      : attachmentSchema(comment.slice(index + ATTACHMENT_START.length, -ATTACHMENT_END.length));
  if (attachment === null || attachment instanceof type.errors) {
    draft.paragraphs.push(comment);
    return;
  }
  addParsedComment(draft, {
    content: comment.slice(0, index),
    fileName: attachment.file_name,
    url: attachment.url,
  });
}
