import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from './Button';
import DiscardPrompt from './DiscardPrompt';
import FormScrollView from './FormScrollView';
import Screen from './Screen';
import StackHeader from './StackHeader';
import { SPACING } from '../../constants/theme';
import { ErrorViewsContext, useScrollToError } from '../../hooks/useScrollToError';

/**
 * The frame of a modal editor: Close, `title`, Save, the fields, then Delete. It awaits `onSave`
 * (the result of `handleSubmit`) and scrolls to the first `FieldError`. Leaving while `isDirty`
 * asks first, so close it with `useLeaveEditor` after a save or a delete.
 */
const EditorScreen = ({
  title,
  isDirty = false,
  isSaving = false,
  saveLabel,
  deleteLabel,
  onSave,
  onDelete,
  children,
}) => {
  const { t } = useTranslation();
  const { scrollRef, contentRef, errorViews, scrollToError } = useScrollToError();

  const handleSave = async () => {
    await onSave();

    // The errors of this submission mount in the next frame.
    requestAnimationFrame(scrollToError);
  };

  return (
    <Screen presentation="modal">
      <StackHeader title={title} backIcon="close" backLabel={t('common.close')}>
        {onSave && (
          <Button
            isCompact
            label={saveLabel ?? t('common.save')}
            isBusy={isSaving}
            onPress={handleSave}
          />
        )}
      </StackHeader>

      <FormScrollView ref={scrollRef}>
        <View ref={contentRef} collapsable={false} style={styles.fields}>
          <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
        </View>
        {onDelete && (
          <Button
            label={deleteLabel}
            icon="trash-outline"
            variant="plain"
            tone="danger"
            isCompact
            onPress={() => onDelete()}
          />
        )}
      </FormScrollView>

      <DiscardPrompt isDirty={isDirty} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  fields: { gap: SPACING.cardGap },
});

export default EditorScreen;
