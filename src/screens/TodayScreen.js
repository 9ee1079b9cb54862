import { useTranslation } from 'react-i18next';

import CollapsedHeader from '../components/common/CollapsedHeader';
import Screen from '../components/common/Screen';
import ScreenScrollView from '../components/common/ScreenScrollView';
import FocusBadge from '../components/focus/FocusBadge';
import SyncIndicator from '../components/sync/SyncIndicator';
import TodayHeader from '../components/today/TodayHeader';
import TodayTiles from '../components/today/TodayTiles';
import { useToday } from '../hooks/useClock';
import { useCollapsingHeader } from '../hooks/useCollapsingHeader';
import { useFormatters } from '../hooks/useFormatters';

const TodayScreen = () => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { isCollapsed, handleScroll } = useCollapsingHeader();

  return (
    <Screen>
      <ScreenScrollView hasTabBar onScroll={handleScroll}>
        <TodayHeader />
        <SyncIndicator />
        <TodayTiles />
      </ScreenScrollView>

      <CollapsedHeader
        isVisible={isCollapsed}
        title={t('today.title')}
        subtitle={formatDate(today)}
      >
        <FocusBadge />
      </CollapsedHeader>
    </Screen>
  );
};

export default TodayScreen;
