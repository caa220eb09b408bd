import { STARTING, type DeviceState } from '@barbershop/sync/device';
import { create } from 'zustand';

/** The sync engine's state for screens. Only `services/device` writes it. */
export const useDevice = create<DeviceState>(() => STARTING);
