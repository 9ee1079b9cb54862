import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

/**
 * The file stays in the cache directory, which the system reclaims: on Android the receiving app
 * reads it after `shareAsync` has resolved.
 */
const shareJson = async ({ fileName, json }) => {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(json);

  await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
};

/** The `fileExport` service: offers a JSON document through the system's share sheet. */
export const fileExport = { shareJson };
