import type { ChainKind } from '@/api/types';

export const CHAIN_KINDS = ['wax', 'oil'] as const satisfies ChainKind[];
