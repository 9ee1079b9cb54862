import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import StarterCard from './StarterCard';
import WelcomeHero from './WelcomeHero';
import { SPACING } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import { useOpenAppLink } from '../../hooks/useOpenAppLink';
import AppText from '../common/AppText';

/** The empty thread. Planning needs no message, and the sample event is a draft to edit. */
const ChatWelcome = ({ canSend, onSend, onStartDraft }) => {
  const { t } = useTranslation();
  const today = useToday();
  const openLink = useOpenAppLink({ isModal: true });

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <WelcomeHero />
      <AppText role="heading" variant="label" color="textSecondary" style={styles.heading}>
        {t('assistant.welcome.tryAsking')}
      </AppText>
      <View style={styles.starters}>
        <StarterCard
          name="plan"
          icon="color-wand"
          tone="ai"
          onPress={() => openLink({ type: 'plan_day', date: today })}
        />
        <StarterCard
          name="event"
          icon="calendar"
          tone="event"
          isDisabled={!canSend}
          onPress={() => onStartDraft(t('assistant.starters.event.draft'))}
        />
        <StarterCard
          name="sort"
          icon="flag"
          tone="danger"
          isDisabled={!canSend}
          onPress={() => onSend(t('assistant.starters.sort.caption'))}
        />
        <StarterCard
          name="review"
          icon="stats-chart"
          tone="primary"
          isDisabled={!canSend}
          onPress={() => onSend(t('assistant.starters.review.caption'))}
        />
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 10, paddingHorizontal: SPACING.screen, paddingBottom: 12 },
  heading: { marginHorizontal: 4 },
  starters: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.cardGap },
});

export default ChatWelcome;
