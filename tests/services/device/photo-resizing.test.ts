import { resizePhoto } from '@/services/device/photo-resizing';

const mockContext = { resize: jest.fn(), renderAsync: jest.fn(), release: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

function enqueueRenderedImage(width: number, height: number) {
  const uri = `file:///${width}x${height}.jpg`;
  const image = { width, height, saveAsync: async () => ({ uri }), release: jest.fn() };
  mockContext.renderAsync.mockResolvedValueOnce(image);
  return image;
}

test('a portrait photo is reduced to a height of 2000 pixels', async () => {
  enqueueRenderedImage(3024, 4032);
  enqueueRenderedImage(1500, 2000);

  expect(await resizePhoto('file:///photo.jpg')).toBe('file:///1500x2000.jpg');
  expect(mockContext.resize).toHaveBeenCalledWith({ height: 2000 });
});

test('a landscape photo is reduced to a width of 2000 pixels', async () => {
  enqueueRenderedImage(4032, 3024);
  enqueueRenderedImage(2000, 1500);

  await resizePhoto('file:///photo.jpg');

  expect(mockContext.resize).toHaveBeenCalledWith({ width: 2000 });
});

test('a small photo is not enlarged', async () => {
  enqueueRenderedImage(1200, 1600);

  await resizePhoto('file:///photo.jpg');

  expect(mockContext.resize).not.toHaveBeenCalled();
});

test('the native images are released', async () => {
  const images = [enqueueRenderedImage(3024, 4032), enqueueRenderedImage(1500, 2000)];

  await resizePhoto('file:///photo.jpg');

  for (const nativeObject of [...images, mockContext]) {
    expect(nativeObject.release).toHaveBeenCalledTimes(1);
  }
});
