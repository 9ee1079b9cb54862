import { avatarPicker } from '../src/services/avatarPicker';

/** The preview's `avatarPicker`: a browser's `FormData` takes a `File` where a phone's takes a URI. */
export const fakeAvatarPicker = {
  pickAvatar: async () => {
    const image = await avatarPicker.pickAvatar();
    if (image === null) return null;

    const blob = await (await fetch(image.uri)).blob();
    return new File([blob], image.name, { type: image.type });
  },
};
