/** Returns `compute` with a cache of the results for the `capacity` most recently used keys. */
export function cacheRecentResults<Argument, Result>(
  compute: (argument: Argument) => Result,
  getKey: (argument: Argument) => number,
  capacity = 24
): (argument: Argument) => Result {
  const results = new Map<number, Result>()
  return (argument) => {
    const key = getKey(argument)
    const result = results.get(key) ?? compute(argument)
    results.delete(key)
    results.set(key, result)
    if (results.size > capacity) results.delete([...results.keys()][0])
    return result
  }
}
