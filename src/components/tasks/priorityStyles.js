const PRIORITY_TONES = { high: 'danger', medium: 'warning', low: 'neutral' };

/** Returns the `tone`, flag `icon` and `iconColor` of `priority`. */
export const getPriorityStyle = (priority, palette) => {
  const tone = PRIORITY_TONES[priority];

  return {
    tone,
    icon: priority === 'low' ? 'flag-outline' : 'flag',
    iconColor: palette[tone].fill,
  };
};
