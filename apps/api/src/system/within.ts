/** Gives up waiting for `work`, which itself goes on. */
export function within<Result>(ms: number, work: PromiseLike<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout>;
  const timeUp = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error(`No answer in ${ms / 1000} s`)), ms);
  });
  return Promise.race([work, timeUp]).finally(() => clearTimeout(timer));
}
