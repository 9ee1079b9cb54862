import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const AVATAR_SIZE_PX = 512;
const JPEG_QUALITY = 0.85;

const getCentredSquare = ({ width, height }) => {
  const side = Math.min(width, height);

  return {
    originX: Math.floor((width - side) / 2),
    originY: Math.floor((height - side) / 2),
    width: side,
    height: side,
  };
};

/** The system's crop step does not always return an exact square. */
const renderSquareJpeg = async (uri) => {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const square = await ImageManipulator.manipulate(uri)
    .crop(getCentredSquare(original))
    .resize({ width: AVATAR_SIZE_PX, height: AVATAR_SIZE_PX })
    .renderAsync();

  return square.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
};

/** Resolves to the photo as a `FormData` part, or null if the user cancels. */
const pickAvatar = async () => {
  const { canceled, assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsEditing: true,
    aspect: [1, 1],
  });
  if (canceled) return null;

  const { uri } = await renderSquareJpeg(assets[0].uri);
  return { uri, name: 'avatar.jpg', type: 'image/jpeg' };
};

/** The `avatarPicker` service. The system's photo picker needs no permission. */
export const avatarPicker = { pickAvatar };
