import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAction } from '@/hooks/store';
import { recoverPick } from '@/lib/media/interruptedPick';

/** Reopens the screen that a photo was being taken for when Android ended the app. */
export function ReturnToPicker() {
  const navigation = useNavigation();
  const { mutate: recover } = useAction(async (_: void, store) => {
    const origin = await recoverPick(store);
    if (!origin) return;
    navigation.dispatch(CommonActions.navigate(origin.name, origin.params));
  });
  useEffect(() => recover(), [recover]);
  return null;
}
