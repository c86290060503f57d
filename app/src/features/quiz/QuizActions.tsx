export function QuizActions(): null {
  return null;
}
