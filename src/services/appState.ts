import { AppState } from 'react-native';

import type { Subscription } from './subscription';

export interface AppStateService {
  isActive(): boolean;
  onChange(listener: (isActive: boolean) => void): Subscription;
}

export const appState: AppStateService = {
  isActive: () => AppState.currentState === 'active',
  onChange: (listener) =>
    AppState.addEventListener('change', (state) => listener(state === 'active')),
};
