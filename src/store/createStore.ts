import { combineSlices, configureStore } from '@reduxjs/toolkit';
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '../services/services';
import { createRepositories, type Repositories } from '../storage/repositories';
import { accessSlice } from './access/accessSlice';
import { reportsSlice } from './reports/reportsSlice';
import { runSlice } from './run/runSlice';
import { settingsSlice } from './settings/settingsSlice';

const rootReducer = combineSlices(accessSlice, reportsSlice, runSlice, settingsSlice);

type ThunkDependencies = Services & { repositories: Repositories };

export function createStore(services: Services) {
  const extraArgument: ThunkDependencies = {
    ...services,
    repositories: createRepositories(services.files),
  };
  return configureStore({
    reducer: rootReducer,
    // Both development checks walk every report summary on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ReturnType<typeof createStore>['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
