import { createFiles, type FileLibraries } from './files';

function createFixture() {
  const contentByPath = new Map<string, Buffer>();
  const picker = {
    pick: jest.fn().mockResolvedValue([{ uri: 'content://1', name: '北.csv' }]),
    keepLocalCopy: jest.fn().mockImplementation(async ({ files }) => {
      const localUri = `file:///cache/random/${files[0].fileName}`;
      contentByPath.set(localUri, Buffer.from('43,141'));
      return [{ status: 'success', localUri }];
    }),
    isErrorWithCode: error => 'code' in error,
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  };
  const fileSystem: FileLibraries['fileSystem'] = {
    CachesDirectoryPath: '/cache',
    exists: async () => true,
    mkdir: async () => {},
    moveFile: async (sourcePath, targetPath) => {
      contentByPath.set(targetPath, contentByPath.get(sourcePath));
      contentByPath.delete(sourcePath);
    },
    unlink: async directory => {
      [...contentByPath.keys()]
        .filter(path => path.startsWith(`${directory}/`))
        .forEach(path => contentByPath.delete(path));
    },
    stat: async path => ({ size: contentByPath.get(path).length }),
    read: async (path, length, offset) =>
      contentByPath.get(path).toString('base64', offset, offset + length),
    appendFile: async (path, text) => {
      contentByPath.set(
        path,
        Buffer.from((contentByPath.get(path) ?? '') + text),
      );
    },
  };
  const share = { open: jest.fn() };
  const files = createFiles({ picker, fileSystem, share });
  return { files, picker, fileSystem, share, contentByPath };
}

test('reads byte ranges of a picked file under its original name', async () => {
  const [file] = await createFixture().files.pickFiles();
  expect(file).toMatchObject({ name: '北.csv', sizeBytes: 6 });
  expect(Buffer.from(await file.readBytes(3, 100)).toString()).toBe('141');
  expect(await file.readBytes(6, 100)).toHaveLength(0);
});

test('keeps earlier copies until other files are picked', async () => {
  const { files, picker, contentByPath } = createFixture();
  picker.pick.mockResolvedValueOnce([
    { uri: 'content://1' },
    { uri: 'content://2' },
  ]);
  await files.pickFiles();
  picker.pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await files.pickFiles()).toEqual([]);
  expect(contentByPath.size).toBe(2);
  await files.pickFiles();
  expect(contentByPath.size).toBe(1);
});

test('deletes the picked and shared files of an earlier launch', async () => {
  const { files, contentByPath, ...libraries } = createFixture();
  await files.pickFiles();
  await files.shareFile({
    name: 'jobs.csv',
    mimeType: 'text/csv',
    writeContent: appendText => appendText('a,b'),
  });
  expect(contentByPath.size).toBe(2);
  await createFiles(libraries).deleteCachedFiles();
  expect(contentByPath.size).toBe(0);
});

test('rejects when the local copy fails', async () => {
  const { files, picker } = createFixture();
  picker.keepLocalCopy.mockResolvedValue([
    { status: 'error', copyError: 'ENOSPC' },
  ]);
  await expect(files.pickFiles()).rejects.toThrow('ENOSPC');
});

test('shares the appended parts under a percent-encoded URL', async () => {
  const { files, share, contentByPath } = createFixture();
  await files.shareFile({
    name: '北 #1.csv',
    mimeType: 'text/csv',
    async writeContent(appendText) {
      await appendText('a,');
      await appendText('b');
    },
  });
  expect(String(contentByPath.get('/cache/export/北 #1.csv'))).toBe('a,b');
  expect(share.open).toHaveBeenCalledWith({
    url: 'file:///cache/export/%E5%8C%97%20%231.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});
