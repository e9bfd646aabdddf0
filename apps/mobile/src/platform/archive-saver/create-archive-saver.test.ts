import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createArchiveSaver } from './create-archive-saver';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function saveBytes(fileName) {
  await createArchiveSaver().saveArchive(fileName, async (sink) => {
    await sink(Uint8Array.of(1, 2));
    await sink(Uint8Array.of(3));
  });
  return new File(shareAsync.mock.lastCall[0]);
}

test('the share sheet receives a file with every chunk', async () => {
  const file = await saveBytes('Planner.zip');

  expect([file.name, [...(await file.bytes())]]).toEqual(['Planner.zip', [1, 2, 3]]);
});

test('an export deletes the previous one', async () => {
  const previousFile = await saveBytes('Monday.zip');

  await saveBytes('Tuesday.zip');

  expect(previousFile.exists).toBe(false);
});
