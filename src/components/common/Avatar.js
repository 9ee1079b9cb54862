import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { RADII } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';
import { useServices } from '../../hooks/useServices';

const MIN_SIZE_FOR_TWO_INITIALS = 34;

const getInitials = (name) => {
  const words = name.split(/\s+/).filter(Boolean);
  const initialWords = words.length > 1 ? [words[0], words.at(-1)] : words;

  // Spreading splits by code point, which keeps a surrogate pair whole.
  return initialWords.map((word) => [...word][0].toUpperCase());
};

const hashText = (text) => [...text].reduce((hash, char) => hash * 31 + char.codePointAt(0), 0);

/** A person's photo, over the initials of `name` on a colour that follows from them. */
const Avatar = ({ name, avatarUrl, size = 36, style }) => {
  const palette = usePalette();
  const { api } = useServices();

  const initials = getInitials(name ?? '');
  const text = initials.slice(0, size < MIN_SIZE_FOR_TWO_INITIALS ? 1 : 2).join('');
  const colors = palette.avatars[hashText(initials.join('')) % palette.avatars.length];
  const circleStyle = { width: size, height: size, backgroundColor: colors.background };
  const fontSize = Math.max(Math.round(size * 0.36), 11);

  return (
    <View role="img" aria-label={name} style={[styles.avatar, circleStyle, style]}>
      {text ? (
        <AppText
          aria-hidden
          variant="tileTitle"
          color={colors.text}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.3 }}
        >
          {text}
        </AppText>
      ) : (
        <Icon name="person" size={size * 0.45} color={colors.text} />
      )}
      {Boolean(avatarUrl) && (
        <Image source={`${api.baseUrl}${avatarUrl}`} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.round,
  },
});

export default Avatar;
