import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import MarkupText from './MarkupText';
import ProposalCard from './ProposalCard';
import ReplyRow from './ReplyRow';
import UserBubble from './UserBubble';
import { toLocalDate } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenAppLink } from '../../hooks/useOpenAppLink';
import { useTimezone } from '../../hooks/useUser';
import AppText from '../common/AppText';
import Chip from '../common/Chip';

const Timestamp = ({ instant }) => {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormatters();
  const date = formatRelativeDate(toLocalDate(instant, useTimezone()));

  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {t('assistant.timestamp', { date, time: formatTime(instant) })}
    </AppText>
  );
};

const Reply = ({ message: { id, text, actions, link } }) => {
  const { t } = useTranslation();
  const openLink = useOpenAppLink({ isModal: true });

  return (
    <ReplyRow>
      <MarkupText selectable markup={text} />
      {actions.map((action) => (
        <ProposalCard key={action.id} messageId={id} action={action} />
      ))}
      {link && (
        <Chip
          label={t(`assistant.links.${link.type}`)}
          trailingIcon="chevron-forward"
          onPress={() => openLink(link)}
          style={styles.link}
        />
      )}
    </ReplyRow>
  );
};

const ChatMessage = ({ message, hasTimestamp }) => (
  <View style={styles.message}>
    {hasTimestamp && <Timestamp instant={message.createdAt} />}
    {message.role === 'user' ? <UserBubble text={message.text} /> : <Reply message={message} />}
  </View>
);

const styles = StyleSheet.create({
  message: { gap: 12, paddingVertical: 7 },
  link: { alignSelf: 'flex-start' },
});

export default memo(ChatMessage);
