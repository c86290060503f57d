// Every kind of row that syncs, under the name that its rows carry in `kind`. The device's tables,
// the backup's sections, and what the server takes, keeps and backs up all follow from this list.
export { day } from './kinds/day';
export { finished } from './kinds/finished';
export { highlight } from './kinds/highlight';
export { list } from './kinds/list';
export { listEntry } from './kinds/listEntry';
export { place } from './kinds/place';
export { recent } from './kinds/recent';
export { review } from './kinds/review';
export { saved } from './kinds/saved';
