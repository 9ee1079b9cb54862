import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import UserBubble from './UserBubble';
import { useRemoveUnsentMessageMutation } from '../../hooks/chatMutations';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import TextAction from '../common/TextAction';

const UnsentMessage = ({ message, canRetry, onRetry }) => {
  const { t } = useTranslation();
  const removeMutation = useRemoveUnsentMessageMutation();

  return (
    <View>
      <UserBubble text={message.text} />
      <View style={styles.footer}>
        <View style={styles.status}>
          <Icon name="alert-circle" size={14} color="danger" />
          <AppText variant="caption" color="danger">
            {t('assistant.notSent')}
          </AppText>
        </View>
        <TextAction
          label={t('assistant.remove')}
          tone="neutral"
          onPress={() => removeMutation.mutate(message.id)}
        />
        {canRetry && (
          <TextAction label={t('assistant.retry')} tone="ai" onPress={() => onRetry(message)} />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 20,
    paddingTop: 8,
    paddingRight: 2,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});

export default UnsentMessage;
