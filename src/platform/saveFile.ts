import { Dirs, FileSystem } from 'react-native-file-access';
import { openShareSheet } from './shareSheet';

export async function saveFile(name: string, json: string): Promise<void> {
  // It stays in the app's private cache, since the chosen app may read it after the sheet closes.
  const path = `${Dirs.CacheDir}/${name}`;
  await FileSystem.writeFile(path, json);
  await openShareSheet(`file://${encodeURI(path)}`);
}
