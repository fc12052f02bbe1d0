import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export interface HapticsService {
  playLightImpact(): Promise<void>;
}

export const haptics: HapticsService = {
  playLightImpact: () => impactAsync(ImpactFeedbackStyle.Light),
};
