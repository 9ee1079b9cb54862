import { useToday } from './useClock';
import { useLocalAction, useLocalMutation } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';
import { useStableCallback } from './useStableCallback';
import { useTimezone, useUser } from './useUser';
import { sumWaterMl } from '../domain/hydration';
import { deleteWaterLog, listWaterLogs, logWater } from '../repositories/waterLogs';
import { playLightHaptic, playSuccessHaptic } from '../services/haptics';

const DAY_QUERY_KEY = ['waterLog', 'day'];
const NO_WATER = { logs: [], totalMl: 0 };

const readWaterOfDay = async (database, date, timezone) => {
  const logs = await listWaterLogs(database, { firstDate: date, lastDate: date, timezone });
  return { logs, totalMl: sumWaterMl(logs) };
};

const addToTotal = (water, amountMl) => ({ ...water, totalMl: water.totalMl + amountMl });

/** Returns today's `logs` (newest first) and `totalMl`, with the user's `goalMl`. */
export const useTodayWater = () => {
  const today = useToday();
  const timezone = useTimezone();
  const goalMl = useUser().waterGoalMl;
  const { data, isPending, isError, refetch } = useLocalQuery({
    queryKey: [...DAY_QUERY_KEY, today, timezone],
    read: (database) => readWaterOfDay(database, today, timezone),
  });

  return { ...(data ?? NO_WATER), goalMl, isPending, isError, refetch };
};

/** Returns a stable function that logs `amountMl` on top of `totalMl`, with the matching haptic. */
export const useLogWater = ({ totalMl, goalMl }) => {
  const addLog = useLocalAction(logWater, {
    optimistic: { queryKey: DAY_QUERY_KEY, update: addToTotal },
  });

  return useStableCallback((amountMl) => {
    addLog(amountMl);
    if (totalMl < goalMl && totalMl + amountMl >= goalMl) playSuccessHaptic();
    else playLightHaptic();
  });
};

export const useDeleteWaterLogMutation = () => useLocalMutation(deleteWaterLog);
