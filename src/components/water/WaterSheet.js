import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import WaterAmountEditor from './WaterAmountEditor';
import WaterLogList from './WaterLogList';
import WaterPresets from './WaterPresets';
import { GLASS_ML, parseWaterAmount } from '../../domain/hydration';
import { useLogWater, useTodayWater } from '../../hooks/waterQueries';
import { playErrorHaptic } from '../../services/haptics';
import Button from '../common/Button';
import Sheet from '../common/Sheet';

/** Adds a custom amount, and undoes any of today's logs. It remembers the last amount. */
const WaterSheet = ({ isVisible, onClose }) => {
  const { t } = useTranslation();
  const water = useTodayWater();
  const logWater = useLogWater(water);
  const [amountText, setAmountText] = useState(String(GLASS_ML));
  const amountMl = parseWaterAmount(amountText);

  const handleAdd = () => {
    if (amountMl === null) {
      playErrorHaptic();
      return;
    }
    logWater(amountMl);
    onClose();
  };

  const addLabel =
    amountMl === null ? t('water.sheet.title') : t('water.sheet.add', { amount: amountMl });

  return (
    <Sheet
      isVisible={isVisible}
      title={t('water.sheet.title')}
      subtitle={t('water.sheet.subtitle', { total: water.totalMl, goal: water.goalMl })}
      footer={<Button label={addLabel} tone="water" onPress={handleAdd} />}
      onClose={onClose}
    >
      <WaterAmountEditor
        text={amountText}
        amountMl={amountMl}
        totalMl={water.totalMl}
        goalMl={water.goalMl}
        onChangeText={setAmountText}
      />
      <WaterPresets amountMl={amountMl} onSelect={(preset) => setAmountText(String(preset))} />
      <WaterLogList logs={water.logs} />
    </Sheet>
  );
};

export default WaterSheet;
