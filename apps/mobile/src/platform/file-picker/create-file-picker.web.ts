import type { ImportFile } from '@planner/core/import/files/import-file';
import type { FilePicker } from './file-picker';

// expo-document-picker cannot pick a directory in a browser.
function openFileDialog(mode: 'multiple' | 'webkitdirectory'): Promise<ImportFile[] | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  input[mode] = true;
  // Safari delivers no events to a detached input.
  document.body.append(input);
  return new Promise<ImportFile[] | null>((resolve) => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () =>
      resolve(
        Array.from(input.files ?? [], (file) => ({ path: file.webkitRelativePath || file.name, blob: file })),
      ),
    );
    input.click();
  }).finally(() => input.remove());
}

export function createFilePicker(): FilePicker {
  return {
    pickFiles: () => openFileDialog('multiple'),
    pickDirectory: () => openFileDialog('webkitdirectory'),
    deleteCopies() {},
  };
}
