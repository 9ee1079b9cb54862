import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';

const hasEqualValues = (previousProps, props) =>
  replaceEqualDeep(previousProps, props) === previousProps;

/**
 * `memo` for the row of a record. A query shares unchanged records by index only, so a record that
 * moved, or that a new search found again, arrives as an equal copy.
 */
export const memoByValue = (Component) => memo(Component, hasEqualValues);
