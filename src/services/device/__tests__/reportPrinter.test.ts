import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createDeviceReportPrinter } from '../reportPrinter';

const mockContentByUri = new Map();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({}));

// As in an Android release build: the asset is a resource name until it is downloaded.
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      uri: 'node_modules_font',
      localUri: null,
      async downloadAsync() {
        this.localUri = 'file:///cache/ExponentAsset.ttf';
        mockContentByUri.set(this.localUri, 'font');
        return this;
      },
    }),
  },
}));

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
  }
  class Directory extends Entry {
    create() {}
    list() {
      const uris = [...mockContentByUri.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
      return uris.map((uri) => new File(uri));
    }
  }
  class File extends Entry {
    get name() {
      return this.uri.split('/').at(-1);
    }
    get parentDirectory() {
      return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
    }
    get exists() {
      return mockContentByUri.has(this.uri);
    }
    delete() {
      if (!mockContentByUri.delete(this.uri)) throw new Error(`uri=${this.uri} does not exist`);
    }
    async base64() {
      return btoa(mockContentByUri.get(this.uri));
    }
    async move(destination) {
      if (destination.exists) throw new Error(`uri=${destination.uri} already exists`);
      mockContentByUri.set(destination.uri, mockContentByUri.get(this.uri));
      this.delete();
      this.uri = destination.uri;
    }
  }
  return { Directory, File, Paths: { cache: 'file:///cache' } };
});

const REPORT_URI = 'file:///cache/Exports/report.pdf';
const JOB = {
  fileName: 'report.pdf',
  html: '<p>Report</p>',
  paper: { widthPt: 595, heightPt: 842, marginPt: 36 },
};
const printer = createDeviceReportPrinter();

beforeEach(() => {
  jest.useFakeTimers();
  mockContentByUri.clear();
  jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => {
    mockContentByUri.set('file:///cache/Print/uuid.pdf', html);
    return { uri: 'file:///cache/Print/uuid.pdf', numberOfPages: 1 };
  });
});

it('reads a font from its downloaded file as base64', async () => {
  expect(await printer.loadFont('Raleway_700Bold')).toEqual({
    family: 'Raleway_700Bold',
    base64: 'Zm9udA==',
  });
});

it('prints with the paper size, its margins and a fixed text zoom', async () => {
  await printer.createPdf(JOB);
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Report</p>',
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
    textZoom: 100,
  });
});

it('leaves the margins to the HTML only on Android', () => {
  expect(printer.appliesMargins).toBe({ ios: true, android: false }[Platform.OS]);
});

it('moves the printed file to the requested name', async () => {
  expect(await printer.createPdf(JOB)).toBe(REPORT_URI);
  expect([...mockContentByUri]).toEqual([[REPORT_URI, '<p>Report</p>']]);
});

it('deletes earlier reports and keeps other exports', async () => {
  for (const name of ['earlier.pdf', 'report.pdf', 'readings.csv']) {
    mockContentByUri.set(`file:///cache/Exports/${name}`, '');
  }
  await printer.createPdf(JOB);
  expect([...mockContentByUri.keys()]).toEqual(['file:///cache/Exports/readings.csv', REPORT_URI]);
});

it('shares the file as a PDF', async () => {
  await printer.sharePdf(await printer.createPdf(JOB));
  expect(shareAsync).toHaveBeenLastCalledWith(REPORT_URI, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

it('keeps the shared file only on Android, where the receiver reads it later', async () => {
  await printer.sharePdf(await printer.createPdf(JOB));
  expect(mockContentByUri.has(REPORT_URI)).toBe({ ios: false, android: true }[Platform.OS]);
});

it('rejects when printing fails', async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('PdfNotRenderedException'));
  await expect(printer.createPdf(JOB)).rejects.toThrow('PdfNotRenderedException');
});

it('rejects when printing exceeds the timeout', async () => {
  jest.mocked(printToFileAsync).mockReturnValue(new Promise(() => undefined));
  const pdf = printer.createPdf(JOB);
  jest.advanceTimersByTime(120_000);
  await expect(pdf).rejects.toThrow('timeoutMs=120000');
});
