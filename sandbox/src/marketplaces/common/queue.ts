/** Removes and returns the front of a first-in, first-out queue for as long as it is due. */
export function takeDue<T>(queue: T[], isDue: (entry: T) => boolean): T[] {
  const firstWaiting = queue.findIndex((entry) => !isDue(entry));
  return queue.splice(0, firstWaiting < 0 ? queue.length : firstWaiting);
}
