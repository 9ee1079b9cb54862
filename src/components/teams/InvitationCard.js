import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import RolePicker from './RolePicker';
import TeamFullNotice from './TeamFullNotice';
import { createInvitationSchema } from '../../domain/teamForms';
import { hasReachedMemberLimit } from '../../domain/teamLimits';
import { useIsOnline } from '../../hooks/syncQueries';
import { useInviteMemberMutation } from '../../hooks/teamMutations';
import { playErrorHaptic } from '../../services/haptics';
import { showToast } from '../../services/toast';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import FormTextField from '../common/FormTextField';

const InvitationCard = ({ team }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const inviteMutation = useInviteMemberMutation();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(createInvitationSchema(team.members)),
    defaultValues: { email: '', role: 'editor' },
  });
  const { field: roleField } = useController({ control, name: 'role' });
  if (hasReachedMemberLimit(team)) return <TeamFullNotice />;

  const inviteMember = ({ email, role }) => {
    const onSuccess = () => {
      reset({ email: '', role });
      Keyboard.dismiss();
      showToast({ message: t(`teams.members.invite.${isOnline ? 'sent' : 'queued'}`, { email }) });
    };

    inviteMutation.mutate({ teamId: team.id, email, role }, { onSuccess });
  };
  const handleInvite = handleSubmit(inviteMember, playErrorHaptic);

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="title3">
        {t('teams.members.invite.title')}
      </AppText>
      <FormTextField
        control={control}
        name="email"
        label={t('teams.members.invite.email')}
        isLabelHidden
        placeholder={t('teams.members.invite.placeholder')}
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={handleInvite}
      />
      <RolePicker value={roleField.value} onChange={roleField.onChange} />
      <Button
        isCompact
        icon="paper-plane"
        label={t('teams.members.invite.send')}
        isBusy={inviteMutation.isPending}
        onPress={handleInvite}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 10 },
});

export default InvitationCard;
