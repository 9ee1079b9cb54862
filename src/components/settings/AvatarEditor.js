import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChangeAvatarMutation, useDeleteAvatarMutation } from '../../hooks/accountMutations';
import { useIsOnline } from '../../hooks/syncQueries';
import { useUser } from '../../hooks/useUser';
import Avatar from '../common/Avatar';
import Button from '../common/Button';

/** The user's photo with the buttons that change or remove it. Both need the server. */
const AvatarEditor = () => {
  const { t } = useTranslation();
  const { displayName, avatarUrl } = useUser();
  const isOnline = useIsOnline();
  const changeAvatar = useChangeAvatarMutation();
  const deleteAvatar = useDeleteAvatarMutation();

  return (
    <View style={styles.editor}>
      <Avatar name={displayName} avatarUrl={avatarUrl} size={112} />
      <View style={styles.buttons}>
        <Button
          isCompact
          label={t(avatarUrl ? 'settings.profile.changePhoto' : 'settings.profile.addPhoto')}
          icon="camera"
          variant="tinted"
          isBusy={changeAvatar.isPending}
          isDisabled={!isOnline}
          onPress={() => changeAvatar.mutate()}
        />
        {Boolean(avatarUrl) && (
          <Button
            isCompact
            label={t('settings.profile.removePhoto')}
            variant="muted"
            isBusy={deleteAvatar.isPending}
            isDisabled={!isOnline}
            onPress={() => deleteAvatar.mutate()}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  editor: { alignItems: 'center', gap: 14 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
});

export default AvatarEditor;
