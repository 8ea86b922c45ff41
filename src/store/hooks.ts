import {useDispatch, useSelector} from 'react-redux';

import type {AppState, AppStore} from '.';

export const useStoreDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useStoreSelector = useSelector.withTypes<AppState>();
