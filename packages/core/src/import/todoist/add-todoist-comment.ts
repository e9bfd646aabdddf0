import { type } from 'arktype';
import { describeOmittedAttachment } from '../import-warnings.ts';
import type { TaskDraft } from '../task-draft.ts';

const ATTACHMENT_START = '[[file';
const ATTACHMENT_END = ']]';

const attachmentSchema = type('string.json.parse').to({
  'file_name?': 'string | null',
  'url?': 'string | null',
});

/** Appends a comment to the notes of `draft`. It can end with `[[file {JSON}]]`: a file or a link preview. */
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
  const text = comment.slice(0, index);
  draft.paragraphs.push(text);
  if (attachment.file_name) {
    const warning = describeOmittedAttachment(attachment.file_name);
    draft.paragraphs.push(warning);
    draft.warnings.push(warning);
  } else if (attachment.url && !text.includes(attachment.url)) {
    draft.paragraphs.push(attachment.url);
  }
}
