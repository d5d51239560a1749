/** Rejects if the work has not ended in time. */
export function withinTime<T>(ms: number, work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No answer in time')), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
