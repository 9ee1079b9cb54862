import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

const deleteFiles = () => {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
};

/**
 * The file stays until the next export or `deleteFiles`: on Android the receiving app reads it
 * after `shareAsync` has resolved.
 */
const shareJson = async ({ fileName, json }) => {
  deleteFiles();

  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true });
  file.write(json);

  await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
};

/** The `fileExport` service: offers a JSON document through the system's share sheet. */
export const fileExport = { shareJson, deleteFiles };
