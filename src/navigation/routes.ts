import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type MainTabParams = {
  Garage: undefined;
  Presets: undefined;
  Settings: undefined;
};

export type BikeTabParams = {
  Chains: undefined;
  Reminders: undefined;
  Timeline: undefined;
  Notes: undefined;
};

export type RootStackParams = {
  Main: NavigatorScreenParams<MainTabParams> | undefined;
  Bike: { bikeId: string; screen?: keyof BikeTabParams };
  AddBike: undefined;
  ImportBikes: { isFirstRun: boolean } | undefined;
  ChainDetail: { bikeId: string; chainId: string };
  Share: { bikeId: string };
  Join: { code: string } | undefined;
  Catalog: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation by declaration merging
    interface RootParamList extends RootStackParams {}
  }
}
