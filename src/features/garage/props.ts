import type { Bike } from '@/api/types';

import type { SheetRequest } from './GarageSheet';

export interface BikeCardProps {
  bike: Bike;
  onOpenSheet: (request: SheetRequest) => void;
}
