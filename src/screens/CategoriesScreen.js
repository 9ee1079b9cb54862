import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  describeCategoryContent,
  getCategoryTone,
} from '../components/categories/categoryPresentation';
import CategorySheet from '../components/categories/CategorySheet';
import EmptyState from '../components/common/EmptyState';
import ErrorState from '../components/common/ErrorState';
import FormGroup from '../components/common/FormGroup';
import FormRow from '../components/common/FormRow';
import IconButton from '../components/common/IconButton';
import Screen from '../components/common/Screen';
import ScreenScrollView from '../components/common/ScreenScrollView';
import Skeleton from '../components/common/Skeleton';
import StackHeader from '../components/common/StackHeader';
import { useGoalSections } from '../hooks/useGoalSections';

const CategoriesScreen = () => {
  const { t } = useTranslation();
  const { categories, sections, isError, refetch } = useGoalSections();
  // Null while the sheet is closed; otherwise `{ category }`, with no category for a new one.
  const [sheetState, setSheetState] = useState(null);

  const handleCreate = () => setSheetState({});

  const renderCategory = (category) => {
    const { goals = [], habits = [] } = sections.find(({ key }) => key === category.id) ?? {};

    return (
      <FormRow
        key={category.id}
        icon="albums"
        tone={getCategoryTone(category)}
        label={category.name}
        description={describeCategoryContent(t, {
          goalCount: goals.length,
          habitCount: habits.length,
        })}
        onPress={() => setSheetState({ category })}
      />
    );
  };

  return (
    <Screen>
      <StackHeader title={t('categories.title')}>
        <IconButton icon="add" variant="solid" label={t('categories.new')} onPress={handleCreate} />
      </StackHeader>

      <ScreenScrollView>
        {isError && <ErrorState isCompact={sections !== null} onRetry={refetch} />}
        {sections === null && !isError && <Skeleton count={3} />}
        {sections && categories.length > 0 && (
          <FormGroup>{categories.map(renderCategory)}</FormGroup>
        )}
        {sections && categories.length === 0 && (
          <EmptyState
            icon="albums"
            tone="event"
            title={t('categories.empty.title')}
            message={t('categories.empty.message')}
            actionLabel={t('categories.empty.action')}
            onAction={handleCreate}
          />
        )}
      </ScreenScrollView>

      <CategorySheet
        isVisible={sheetState !== null}
        category={sheetState?.category}
        categories={categories ?? []}
        onClose={() => setSheetState(null)}
      />
    </Screen>
  );
};

export default CategoriesScreen;
