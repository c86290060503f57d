import type { Messages } from '../en';

export const about: Messages['about'] = {};
