import { create } from 'zustand';

/** The one tank that the Maintenance tab shows; without it, all of them. */
export const useTaskFilter = create<{ tankId?: string }>(() => ({}));
