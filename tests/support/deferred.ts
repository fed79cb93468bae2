/** Returns a promise with the functions that settle it, as `Promise.withResolvers` does from Node 22. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  return deferred;
}
