import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCategoryTone } from './categoryPresentation';
import CategorySheet from './CategorySheet';
import { useCategoriesQuery } from '../../hooks/categoryQueries';
import Chip from '../common/Chip';
import FormRow from '../common/FormRow';

/** Binds the field `categoryId` to one chip per category. A second tap clears the choice. */
const CategoryRow = ({ control }) => {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'categoryId' });
  const { data: categories = [] } = useCategoriesQuery();
  const [isCreating, setIsCreating] = useState(false);

  const chips = (
    <View style={styles.chips}>
      {categories.map((category) => (
        <Chip
          key={category.id}
          label={category.name}
          tone={getCategoryTone(category)}
          dotTone={getCategoryTone(category)}
          isSelected={category.id === field.value}
          onPress={() => field.onChange(category.id === field.value ? null : category.id)}
        />
      ))}
      <Chip icon="add" label={t('categories.new')} onPress={() => setIsCreating(true)} />
    </View>
  );

  return (
    <>
      <FormRow icon="albums" tone="event" label={t('categories.category')} footer={chips} />
      <CategorySheet
        isVisible={isCreating}
        categories={categories}
        onSaved={({ id }) => field.onChange(id)}
        onClose={() => setIsCreating(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});

export default CategoryRow;
