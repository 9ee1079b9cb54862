import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { avatarPicker } from './avatarPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

test('a landscape photo is cropped to its centre and resized', async () => {
  const image = {
    width: 4000,
    height: 3000,
    saveAsync: async () => ({ uri: 'file:///square.jpg' }),
  };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///photo.heic' }],
  });

  const part = await avatarPicker.pickAvatar();

  expect(context.crop).toHaveBeenCalledWith({
    originX: 500,
    originY: 0,
    width: 3000,
    height: 3000,
  });
  expect(context.resize).toHaveBeenCalledWith({ width: 512, height: 512 });
  expect(part).toEqual({ uri: 'file:///square.jpg', name: 'avatar.jpg', type: 'image/jpeg' });
});

test('a cancelled picker resolves to null', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await avatarPicker.pickAvatar()).toBeNull();
});
