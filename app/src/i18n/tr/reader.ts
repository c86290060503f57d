import type { Messages } from '../en';

export const reader: Messages['reader'] = {};
