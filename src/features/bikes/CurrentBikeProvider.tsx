import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type PropsWithChildren } from 'react';

import { Screen } from '@/components/Screen';
import { useBike } from '@/sync/queries';

import { CurrentBikeContext } from './CurrentBikeContext';

/** The root of a screen about one bike. It returns to the garage when that bike is removed. */
export function CurrentBikeProvider({ bikeId, children }: PropsWithChildren<{ bikeId: string }>) {
  const navigation = useNavigation();
  const bike = useBike(bikeId);
  const mustLeave = useIsFocused() && bike === null;

  useEffect(() => {
    if (mustLeave) navigation.dispatch(StackActions.popToTop());
  }, [mustLeave, navigation]);

  return (
    <Screen>{bike && <CurrentBikeContext value={bike}>{children}</CurrentBikeContext>}</Screen>
  );
}
