import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import type { StackNavigation } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { deleteReport } from '../../store/reports/deleteThunks';
import { GlyphButton } from '../../ui/GlyphButton';

/** Puts Delete in the header. It asks nothing, since the deletion can be undone. */
export function useDeleteButton(reportId: string): void {
  const navigation = useNavigation<StackNavigation>();
  const dispatch = useAppDispatch();

  useLayoutEffect(() => {
    function handleDelete() {
      // The second tap of a double tap arrives after the screen has lost focus.
      if (!navigation.isFocused()) return;
      navigation.goBack();
      dispatch(deleteReport(reportId));
    }
    navigation.setOptions({
      headerRight: () => (
        <GlyphButton icon="trash-outline" label="Delete report" onPress={handleDelete} />
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, dispatch, reportId]);
}
