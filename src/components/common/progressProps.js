/** Returns the accessibility props of a meter at `fraction` (0 to 1); none without a `label`. */
export const getProgressProps = (label, fraction) =>
  label && {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
  };
