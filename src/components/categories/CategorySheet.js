import { zodResolver } from '@hookform/resolvers/zod';
import { useImperativeHandle, useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { COLOUR_TONES } from '../../constants/theme';
import { createCategorySchema, suggestColour } from '../../domain/categoryForm';
import { pickChangedFields } from '../../domain/objects';
import { useSaveCategoryMutation } from '../../hooks/categoryQueries';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ColourPicker from '../common/ColourPicker';
import FormTextField from '../common/FormTextField';
import Sheet from '../common/Sheet';

const COLOURS = Object.keys(COLOUR_TONES);

const CategoryForm = ({ ref, category, categories, onSaved, onClose }) => {
  const { t } = useTranslation();
  const saveMutation = useSaveCategoryMutation();
  const deleteMutation = useDeleteWithUndo('category');
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createCategorySchema(categories.filter(({ id }) => id !== category?.id))),
    defaultValues: {
      name: category?.name ?? '',
      colour: category?.colour ?? suggestColour(categories, COLOURS),
    },
  });
  const { field: colourField } = useController({ control, name: 'colour' });
  const isSaving = saveMutation.isPending || saveMutation.isSuccess;

  useImperativeHandle(ref, () => ({ focusName: () => setFocus('name') }));

  const handleSaved = ({ value: savedCategory }) => {
    onSaved?.(savedCategory);
    onClose();
  };

  const handleSave = handleSubmit((values) => {
    if (isSaving) return;

    const changes = category ? pickChangedFields(category, values) : values;
    saveMutation.mutate({ categoryId: category?.id, changes }, { onSuccess: handleSaved });
  });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('categories.name')}
        placeholder={t('categories.nameHint')}
        returnKeyType="done"
        onSubmitEditing={handleSave}
      />
      <ColourPicker value={colourField.value} onChange={colourField.onChange} />
      <Button label={t('categories.save')} isBusy={isSaving} onPress={handleSave} />

      {category && (
        <View>
          <Button
            isCompact
            icon="trash-outline"
            variant="plain"
            tone="danger"
            label={t('categories.delete')}
            onPress={() => deleteMutation.mutate(category, { onSuccess: onClose })}
          />
          <AppText variant="footnote" color="textSecondary" align="center">
            {t('categories.deleteHint')}
          </AppText>
        </View>
      )}
    </>
  );
};

/** Edits `category`, or creates one if it is undefined. `onSaved` receives the saved record. */
const CategorySheet = ({ isVisible, ...formProps }) => {
  const { t } = useTranslation();
  const formRef = useRef(null);

  const handleOpen = () => {
    if (!formProps.category) formRef.current?.focusName();
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={t(formProps.category ? 'categories.edit' : 'categories.new')}
      onOpen={handleOpen}
      onClose={formProps.onClose}
    >
      <CategoryForm ref={formRef} {...formProps} />
    </Sheet>
  );
};

export default CategorySheet;
