import { later } from '../../platform/later';

export const loadParser = later(() => import('@learning-feed/core/article/parse'));
