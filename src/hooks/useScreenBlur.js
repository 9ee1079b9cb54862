import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/** Calls `onBlur` when another screen replaces or covers the caller's. */
export const useScreenBlur = (onBlur) => {
  const navigation = useContext(NavigationContext);
  const handleBlur = useEffectEvent(() => onBlur());

  useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation]);
};
