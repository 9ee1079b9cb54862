import { useRef } from 'react';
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
  deleteLabel,
  onSave,
  onDelete,
  children,
}) => {
  const { t } = useTranslation();
  const { scrollRef, contentRef, errorViews, scrollToError } = useScrollToError();

  // Validation is asynchronous, so a second tap can arrive before `isSaving` has rendered.
  const isSubmittingRef = useRef(false);

  const finishSubmission = () => {
    isSubmittingRef.current = false;
    scrollToError();
  };

  const handleSave = async () => {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;

    try {
      await onSave();
    } finally {
      // `isSaving` and the errors of this submission render by the next frame.
      requestAnimationFrame(finishSubmission);
    }
  };

  return (
    <Screen>
      <StackHeader title={title} backIcon="close" backLabel={t('common.close')}>
        {onSave && (
          <Button isCompact label={t('common.save')} isBusy={isSaving} onPress={handleSave} />
        )}
      </StackHeader>

      <FormScrollView ref={scrollRef}>
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.fields, !onSave && styles.placeholder]}
        >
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
  placeholder: { flexGrow: 1 },
});

export default EditorScreen;
