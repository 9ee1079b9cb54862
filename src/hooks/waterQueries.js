import { useToday } from './useClock';
import { useLocalAction, useLocalMutation } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';
import { useTimezone, useUser } from './useUser';
import { sumWaterMl } from '../domain/hydration';
import { deleteWaterLog, listWaterLogs, logWater } from '../repositories/waterLogs';
import { playLightHaptic, playSuccessHaptic } from '../services/haptics';

/** Returns today's `logs` (newest first) and `totalMl`, with the user's `goalMl`. */
export const useTodayWater = () => {
  const today = useToday();
  const timezone = useTimezone();
  const goalMl = useUser().waterGoalMl;
  const {
    data: logs = [],
    isPending,
    isError,
    refetch,
  } = useLocalQuery({
    queryKey: ['waterLog', 'day', today, timezone],
    read: (database) => listWaterLogs(database, { firstDate: today, lastDate: today, timezone }),
  });

  return { logs, totalMl: sumWaterMl(logs), goalMl, isPending, isError, refetch };
};

/** Returns a function that logs `amountMl` on top of `totalMl`, with the matching haptic. */
export const useLogWater = ({ totalMl, goalMl }) => {
  const addLog = useLocalAction(logWater);

  return (amountMl) => {
    addLog(amountMl);
    if (totalMl < goalMl && totalMl + amountMl >= goalMl) playSuccessHaptic();
    else playLightHaptic();
  };
};

export const useDeleteWaterLogMutation = () => useLocalMutation(deleteWaterLog);
