import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ConfirmedProposal from './ConfirmedProposal';
import PendingProposal from './PendingProposal';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const ProposalCard = ({ messageId, action }) => {
  const { t } = useTranslation();

  if (action.state === 'pending') return <PendingProposal messageId={messageId} action={action} />;
  if (action.state === 'confirmed') return <ConfirmedProposal action={action} />;

  return (
    <View style={styles.discarded}>
      <Icon name="close-circle-outline" size={16} color="textSecondary" />
      <AppText variant="footnote" color="textSecondary" numberOfLines={1} style={styles.label}>
        {t('assistant.proposal.discarded', { title: action.payload.title })}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  discarded: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
});

export default ProposalCard;
