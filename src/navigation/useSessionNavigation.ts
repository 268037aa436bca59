import { CommonActions, usePreventRemove } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Pane } from '../types/pane';
import { getDefaultDetail } from './getDefaultDetail';
import type { SessionDetail, StackScreenProps } from './routes';

/** The actions of Android's back button and of the iOS back swipe. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * On a phone a chat or terminal is pushed as another Session route; beside a sidebar it replaces
 * the `detail` of the current route. The route survives a rotation between the two layouts.
 */
export function useSessionNavigation(
  { navigation, route }: StackScreenProps<'Session'>,
  { isSplit }: { isSplit: boolean },
) {
  const { hostId, detail } = route.params;

  const openDetail = useCallback(
    (nextDetail: SessionDetail) => {
      if (isSplit) navigation.setParams({ detail: nextDetail });
      // A double tap must not push the route twice.
      else if (navigation.isFocused()) navigation.push('Session', { hostId, detail: nextDetail });
    },
    [hostId, isSplit, navigation],
  );
  const openPane = useCallback((pane: Pane) => openDetail(getDefaultDetail(pane)), [openDetail]);

  function getPreviousParams() {
    const { routes } = navigation.getState();
    const previousRoute = routes[routes.findIndex(({ key }) => key === route.key) - 1];
    return previousRoute?.name === 'Session'
      ? (previousRoute.params as typeof route.params)
      : undefined;
  }

  /** Returns to the route below, or shows the tree if this is the session's only route. */
  function closeDetail() {
    if (getPreviousParams()) navigation.goBack();
    else navigation.setParams({ detail: undefined });
  }

  // With no tree in a route below, the system's back action would leave the session instead.
  usePreventRemove(!isSplit && detail !== undefined && !getPreviousParams(), ({ data }) => {
    if (BACK_ACTION_TYPES.includes(data.action.type)) closeDetail();
    else navigation.dispatch(data.action);
  });

  /** Moves between a pane's chat and its terminal without growing the stack at each step. */
  function switchView(nextDetail: SessionDetail) {
    const previousDetail = getPreviousParams()?.detail;
    const isPreviousDetail =
      previousDetail?.view === nextDetail.view && previousDetail.paneKey === nextDetail.paneKey;
    if (isPreviousDetail) navigation.goBack();
    else openDetail(nextDetail);
  }

  /** Returns to the session's first route, without its detail. */
  function showTree() {
    const state = navigation.getState();
    const index = state.routes.findIndex(({ name }) => name === 'Session');
    const routes = state.routes
      .slice(0, index + 1)
      .map((other) => (other.name === 'Session' ? { ...other, params: { hostId } } : other));
    navigation.dispatch(CommonActions.reset({ ...state, index, routes }));
  }

  return {
    openDetail,
    openPane,
    closeDetail,
    switchView,
    showTree,
    replaceDetail: (nextDetail: SessionDetail, nextHostId = hostId) =>
      navigation.setParams({ hostId: nextHostId, detail: nextDetail }),
    leaveSession: () => navigation.popToTop(),
  };
}
