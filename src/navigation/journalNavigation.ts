/** Navigation into and out of the journal editor. */
import { CommonActions, StackActions } from '@react-navigation/native';
import type { AppNavigation, ScreenProps, StackParamList } from './types';

type EditorParams = StackParamList['JournalEditor'];

/** Returns to the list that opened the editor, or ends the identification flow on the Journal tab. */
export function showSavedEntry(navigation: AppNavigation): void {
  const params = { isSavedNoticeVisible: true };
  const previousRouteName = navigation.getState().routes.at(-2)?.name;
  if (previousRouteName === 'SpeciesJournal') {
    navigation.dispatch(
      StackActions.popTo(previousRouteName, params, { merge: true }),
    );
    return;
  }
  navigation.popToTop();
  navigation.navigate('JournalTab', { screen: 'Journal', params, pop: true });
}

/** The stack index of another editor that started the route's observation, or -1. */
export function findOriginEditorIndex({
  navigation,
  route,
}: ScreenProps<'JournalEditor'>): number {
  const entryId = route.params.observation?.journalEntryId;
  if (entryId === undefined) {
    return -1;
  }
  return navigation
    .getState()
    .routes.findIndex(
      ({ key, name, params }) =>
        key !== route.key &&
        name === 'JournalEditor' &&
        (params as EditorParams).entryId === entryId,
    );
}

/** Pops back to the editor at `routeIndex`, and passes it the species and observation. */
export function returnToEditor(
  navigation: AppNavigation,
  routeIndex: number,
  params: EditorParams,
): void {
  navigation.dispatch(state => {
    const editorRoute = {
      ...state.routes[routeIndex],
      params: { ...params, entryId: params.observation?.journalEntryId },
    };
    return CommonActions.reset({
      ...state,
      index: routeIndex,
      routes: [...state.routes.slice(0, routeIndex), editorRoute],
    });
  });
}
