import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import Chip from '../common/Chip';
import { BAR_MAX_FONT_SCALE } from '../common/fontScaleLimits';
import SyncIndicator from '../sync/SyncIndicator';
import ReadOnlyNotice from '../teams/ReadOnlyNotice';
import TeamAvatars from '../teams/TeamAvatars';

/** The team's people and the states that limit its board. */
const BoardToolbar = ({ team }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.toolbar}>
      <View style={styles.people}>
        <TeamAvatars team={team} size={36} />
        <Chip
          icon={team.rights.canManage ? 'person-add-outline' : 'people-outline'}
          label={t('teams.members.title')}
          onPress={() => navigation.navigate('TeamMembers', { teamId: team.id })}
          style={styles.button}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        />
      </View>
      <SyncIndicator />
      <ReadOnlyNotice team={team} hasAction maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} />
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.cardGap, paddingHorizontal: SPACING.screen, paddingBottom: 12 },
  people: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  button: { flexShrink: 1 },
});

export default BoardToolbar;
