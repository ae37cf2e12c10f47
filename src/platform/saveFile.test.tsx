import { NativeModules, Share } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { saveFile } from './saveFile';

const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
beforeEach(() => share.mockClear());

test('the share sheet gets a file that holds the text', async () => {
  await saveFile('my data.json', '{"name":"Zoë"}');
  expect(await FileSystem.readFile(`${Dirs.CacheDir}/my data.json`)).toBe('{"name":"Zoë"}');
  expect(share).toHaveBeenCalledWith({ url: `file://${Dirs.CacheDir}/my%20data.json` });
});

test('a failed write is reported and shares nothing', async () => {
  FileSystem.writeFile.mockRejectedValueOnce(new Error('Disk full'));
  await expect(saveFile('data.json', '{}')).rejects.toThrow('Disk full');
  expect(share).not.toHaveBeenCalled();
});

test("closing Android's sheet is not an error", async () => {
  const open = jest.fn().mockResolvedValue({ success: false, message: 'CANCELED' });
  NativeModules.RNShare = { open, getConstants: () => ({}) };
  await jest.requireActual('./shareSheet.ts').openShareSheet('file:///cache/data.json');
  expect(open.mock.lastCall).toMatchObject([{ type: 'application/json' }]);
});
