import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { printToFileAsync } from 'expo-print';

import { createCacheFile } from '../../testing/testFiles';
import { print } from './print';

jest.mock('expo-print');
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: () => Promise.resolve({ base64: 'AAAA' }) };
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => ({ renderAsync: () => Promise.resolve(image) }) },
  };
});

async function createPdfFile({ html = '<p>CV</p>', fileName = 'CV.pdf', marginPt = 0 }) {
  return new File(await print.createPdf({ html, fileName, marginPt }));
}

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation((options) => {
    const { uri } = createCacheFile('Print/0f8e.pdf', options?.html);
    return Promise.resolve({ uri, numberOfPages: 1 });
  });
});

it('prints on A4 with the given margin', async () => {
  await createPdfFile({ marginPt: 36 });

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      width: 595,
      height: 842,
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
    }),
  );
});

it('gives the PDF the requested name', async () => {
  const file = await createPdfFile({ fileName: "CV Aïcha N'Diaye.pdf" });

  expect(file.name).toBe("CV Aïcha N'Diaye.pdf");
});

it('replaces path separators and reserved characters in the name', async () => {
  const file = await createPdfFile({ fileName: 'CV ../[10]?.pdf' });

  expect(file.name).toBe('CV ..--10--.pdf');
});

it('overwrites an earlier PDF with the same name', async () => {
  await createPdfFile({ html: 'first', fileName: 'CV.pdf' });

  const file = await createPdfFile({ html: 'second', fileName: 'CV.pdf' });

  expect(await file.text()).toBe('second');
});

it('reads a photo through the image cache as a JPEG data URI', async () => {
  const source = { uri: 'https://lucarne.test/a.webp?expires=1', cacheKey: 'a.webp' };

  expect(await print.readImageDataUri(source)).toBe('data:image/jpeg;base64,AAAA');
  expect(Image.loadAsync).toHaveBeenCalledWith(source);
});
