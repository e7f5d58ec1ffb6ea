import type { ReadonlyStore } from '@/lib/store';

export type Connectivity = ReadonlyStore<{ isOnline: boolean }>;
