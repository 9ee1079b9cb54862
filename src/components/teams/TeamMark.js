import { StyleSheet, View } from 'react-native';

import { COLOUR_TONES } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/** The first character of the team's name on its colour, or on grey while it is read-only. */
const TeamMark = ({ team, size = 44 }) => {
  const palette = usePalette();
  const tone = team.isReadOnly ? 'neutral' : COLOUR_TONES[team.colour];
  const [initial] = team.name.trim().toUpperCase();
  const boxStyle = {
    width: size,
    height: size,
    borderRadius: size / 3,
    backgroundColor: palette[tone].container,
  };

  return (
    <View aria-hidden style={[styles.box, boxStyle]}>
      {initial ? (
        <AppText variant={size < 40 ? 'label' : 'title3'} color={tone} allowFontScaling={false}>
          {initial}
        </AppText>
      ) : (
        <Icon name="people" size={size / 2} color={tone} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});

export default TeamMark;
