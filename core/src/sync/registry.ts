// Every kind of row that syncs, under the name that its rows carry in `kind`. The device's tables,
// the backup's sections, and what the server takes, keeps and backs up all follow from this list.
export { day } from './kinds/day';
export { highlight } from './kinds/highlight';
export { place } from './kinds/place';
export { recent } from './kinds/recent';
export { review } from './kinds/review';
export { saved } from './kinds/saved';
