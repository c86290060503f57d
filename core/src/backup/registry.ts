// Every table that goes in the backup without syncing, under its name on the device and in the file.
export { feedRounds, seen } from './tables/marks';
export { pathCards, paths } from './tables/paths';
export { quizzes } from './tables/quizzes';
export { remembered, reviews, waitingReviews } from './tables/reviews';
