import type { Messages } from '../en';

export const quiz: Messages['quiz'] = {};
