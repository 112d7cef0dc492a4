import { createPdfStorage, type PdfFileSystem } from './pdfStorage';
import { createPdfView } from './pdfView';

const MANUAL_URL = 'https://example.com/manual.pdf';

function createFileSystem(getStatusCode: () => Promise<number>): PdfFileSystem {
  const paths = new Set<string>();
  return {
    CachesDirectoryPath: '/caches',
    DocumentDirectoryPath: '/documents',
    mkdir: async () => {},
    readdir: async directory =>
      [...paths]
        .filter(path => path.startsWith(directory))
        .map(path => path.slice(directory.length + 1)),
    downloadFile({ toFile, progress }) {
      paths.add(toFile);
      const transfer = { jobId: 1, bytesWritten: 5 };
      progress?.({ ...transfer, contentLength: -1 });
      progress?.({ ...transfer, contentLength: 20 });
      return {
        jobId: 1,
        promise: getStatusCode().then(statusCode => ({
          ...transfer,
          statusCode,
        })),
      };
    },
    async moveFile(source, target) {
      paths.delete(source);
      paths.add(target);
    },
    async unlink(path) {
      paths.delete(path);
    },
  };
}

test('a download is kept among the documents until it is deleted', async () => {
  const storage = createPdfStorage(createFileSystem(async () => 200));
  const onProgress = jest.fn();
  await storage.downloadFile(MANUAL_URL, 'a.pdf', onProgress);
  expect(onProgress.mock.calls).toEqual([[0.25]]);
  expect(await storage.listFileNames()).toEqual(['a.pdf']);
  expect(await storage.getFileUri('a.pdf')).toBe(
    'file:///documents/manuals/a.pdf',
  );
  await storage.deleteFile('a.pdf');
  expect(await storage.listFileNames()).toEqual([]);
});

test.each([
  ['statusCode 404', async () => 404],
  ['connection lost', () => Promise.reject(new Error('connection lost'))],
])(
  'a download that fails with %s stores nothing',
  async (message, getStatusCode) => {
    const storage = createPdfStorage(createFileSystem(getStatusCode));
    await expect(
      storage.downloadFile(MANUAL_URL, 'a.pdf', () => {}),
    ).rejects.toThrow(message);
    expect(await storage.listFileNames()).toEqual([]);
  },
);

test('an interruption that iOS reports as resumable rejects', async () => {
  const storage = createPdfStorage({
    ...createFileSystem(async () => 200),
    downloadFile({ resumable }) {
      resumable?.({ jobId: 1 });
      return { jobId: 1, promise: new Promise(() => {}) };
    },
  });
  await expect(
    storage.downloadFile(MANUAL_URL, 'a.pdf', () => {}),
  ).rejects.toThrow('interrupted');
});

test("the view maps its props to the library's, with certificate checks on", () => {
  const [onPageChange, onLinkPress, onError] = [
    jest.fn(),
    jest.fn(),
    jest.fn(),
  ];
  const renderView = createPdfView(() => null);
  const { props } = renderView({
    uri: 'file:///a.pdf',
    onPageChange,
    onLinkPress,
    onError,
  });
  expect(props).toMatchObject({
    source: { uri: 'file:///a.pdf' },
    trustAllCerts: false,
    onPageChanged: onPageChange,
    onPressLink: onLinkPress,
    onError,
  });
});
