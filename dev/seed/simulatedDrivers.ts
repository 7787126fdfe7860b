import type { Coordinates, Vehicle } from '@super-delivery/domain';

export interface SimulatedDriver {
  id: string;
  name: string;
  vehicle: Vehicle;
  plate: string;
  position: Coordinates;
}

// prettier-ignore
export const SIMULATED_DRIVERS: SimulatedDriver[] = [
  { id: 'simulated-driver-1', name: 'Visal Heng', vehicle: 'moto', plate: '1HK-4821', position: { lat: 11.5571, lng: 104.9196 } },
  { id: 'simulated-driver-2', name: 'សុខ ពិសិដ្ឋ', vehicle: 'moto', plate: '1GT-0937', position: { lat: 11.5688, lng: 104.9262 } },
  { id: 'simulated-driver-3', name: 'Sreyneang Pov', vehicle: 'moto', plate: '1JC-7710', position: { lat: 11.5409, lng: 104.9168 } },
  { id: 'simulated-driver-4', name: 'Kosal Mao', vehicle: 'tuk_tuk', plate: '1IB-3056', position: { lat: 11.5468, lng: 104.9297 } },
  { id: 'simulated-driver-5', name: 'Samnang Touch', vehicle: 'tuk_tuk', plate: '1HZ-6642', position: { lat: 11.5724, lng: 104.9081 } },
  { id: 'simulated-driver-6', name: 'Chantha Yim', vehicle: 'car', plate: '2BF-1988', position: { lat: 11.5612, lng: 104.9151 } },
  { id: 'simulated-driver-7', name: 'Makara Ly', vehicle: 'car', plate: '2CA-5274', position: { lat: 11.5352, lng: 104.9244 } },
];
