import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileExport } from './fileExport';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const shareExport = async (fileName) => {
  await fileExport.shareJson({ fileName, json: '{"tasks":[]}' });
  return new File(shareAsync.mock.lastCall[0]);
};

test('the share sheet receives a file with the document', async () => {
  const file = await shareExport('daytile.json');

  expect(file.name).toBe('daytile.json');
  expect(await file.text()).toBe('{"tasks":[]}');
});

test('a new export deletes the previous one', async () => {
  const firstFile = await shareExport('first.json');

  await shareExport('second.json');

  expect(firstFile.exists).toBe(false);
});

test('deleteFiles deletes the export', async () => {
  const file = await shareExport('daytile.json');

  fileExport.deleteFiles();

  expect(file.exists).toBe(false);
});
