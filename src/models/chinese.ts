import type { Glossed } from '@/models/glossed';

// What Chinese input finds.

export type ChineseAnswer = { rows: Glossed[] };
