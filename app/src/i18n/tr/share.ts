import type { Messages } from '../en';

export const share: Messages['share'] = {};
