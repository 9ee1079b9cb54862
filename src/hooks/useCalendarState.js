import { useMemo, useState } from 'react';

import { useToday } from './useClock';

/** A null `date` follows today, also over midnight. */
const INITIAL_STATE = { view: 'month', date: null, isPlanning: false };

const applyRouteParams = (state, { date = null, isPlanning = false } = {}) =>
  date || isPlanning ? { view: 'day', date, isPlanning } : state;

/** A day that was chosen as today or later stops being shown once it has passed. */
const applyDateChange = (state, previousToday, today) =>
  state.date >= previousToday && state.date < today ? { ...state, date: null } : state;

/** Holds what the Calendar tab shows. Each navigation with `params` opens that day. */
export const useCalendarState = (params) => {
  const today = useToday();
  const [state, setState] = useState(() => applyRouteParams(INITIAL_STATE, params));
  const [appliedParams, setAppliedParams] = useState(params);
  const [appliedToday, setAppliedToday] = useState(today);

  if (today !== appliedToday) {
    setAppliedToday(today);
    setState((current) => applyDateChange(current, appliedToday, today));
  }
  if (params !== appliedParams) {
    setAppliedParams(params);
    setState((current) => applyRouteParams(current, params));
  }

  const actions = useMemo(() => {
    const updateState = (changes) => setState((current) => ({ ...current, ...changes }));

    return {
      setView: (view) => updateState({ view, isPlanning: false }),
      openDay: (date) => updateState({ view: 'day', date }),
      selectToday: () => updateState({ date: null }),
      openPlan: () => updateState({ view: 'day', isPlanning: true }),
      closePlan: () => updateState({ isPlanning: false }),
    };
  }, []);

  const date = state.date ?? today;

  return { ...actions, view: state.view, date, isPlanning: state.isPlanning && date >= today };
};
