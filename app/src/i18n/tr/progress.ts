import type { Messages } from '../en';

export const progress: Messages['progress'] = {};
