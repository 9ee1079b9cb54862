import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import FilterSection from './FilterSection';
import { mergeTags } from '../../domain/tags';
import { useTags } from '../../hooks/taskQueries';
import Chip from '../common/Chip';

const INITIAL_TAG_COUNT = 6;
const ADDITIONAL_TAG_COUNT = 30;

const TagFilterSection = ({ selectedTags, onToggle }) => {
  const { t } = useTranslation();
  const [tagLimit, setTagLimit] = useState(INITIAL_TAG_COUNT);
  const allTags = mergeTags(useTags(), selectedTags);
  const tags = mergeTags(allTags.slice(0, tagLimit), selectedTags);
  const hiddenCount = allTags.length - tags.length;

  if (tags.length === 0) return null;

  return (
    <FilterSection title={t('tasks.filters.tag')}>
      {tags.map((tag) => (
        <Chip
          key={tag}
          label={`#${tag}`}
          icon={selectedTags.includes(tag) ? 'checkmark' : undefined}
          isSelected={selectedTags.includes(tag)}
          onPress={() => onToggle(tag)}
        />
      ))}
      {hiddenCount > 0 && (
        <Chip
          label={t('tasks.filters.moreTags', { count: hiddenCount })}
          aria-label={t('tasks.filters.moreTagsLabel')}
          onPress={() => setTagLimit(tagLimit + ADDITIONAL_TAG_COUNT)}
        />
      )}
    </FilterSection>
  );
};

export default TagFilterSection;
