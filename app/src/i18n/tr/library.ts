import type { Messages } from '../en';

export const library: Messages['library'] = {};
